import {Stack} from '@mantine/core';
import {QueryState} from '../../components/QueryState.jsx';
import {ContactCard} from '../member/ContactCard.jsx';
import {useRecord} from '../member/queries.js';
import {PrivateNotes} from './PrivateNotes.jsx';

// A session's summary, if it has one, and its author's notes.
export const SessionWriting = ({session, ...notesProps}) => (
  <Stack>
    <QueryState query={useRecord(session.memberId)}>
      {({contacts}) =>
        contacts
          .filter(({sessionId}) => sessionId === session.id)
          .map((contact) => (
            <ContactCard key={contact.id} contact={contact} amendable />
          ))
      }
    </QueryState>
    <PrivateNotes sessionId={session.id} {...notesProps} />
  </Stack>
);
