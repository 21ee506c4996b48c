import {QueryState} from '../../components/QueryState.jsx';
import {ContactCard} from '../../desk/member/ContactCard.jsx';
import {useRecord} from '../../desk/member/queries.js';

export const RecordTabs = ({memberId}) => (
  <QueryState query={useRecord(memberId)}>
    {({contacts}) =>
      contacts.map((contact) => (
        <ContactCard key={contact.id} contact={contact} amendable />
      ))
    }
  </QueryState>
);
