import {Anchor, Group, Stack, Text, Title} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import {QueryState} from '../../components/QueryState.jsx';
import {ConfirmIdentity} from './ConfirmIdentity.jsx';
import {ContactCard} from './ContactCard.jsx';
import {Identity} from './Identity.jsx';
import {useMember, useRecord} from './queries.js';

const RECENT_CONTACTS = 5;

// Who the member is and what was last said to them. `children` go between the two.
export const MemberPanel = ({memberId, call, children}) => {
  const {t} = useTranslation();
  return (
    <>
      <QueryState query={useMember(memberId)}>
        {(member) => (
          <>
            <Identity member={member} />
            {call?.state === 'in_call' && !member.identityConfirmed && (
              <ConfirmIdentity call={call} member={member} />
            )}
          </>
        )}
      </QueryState>
      {children}
      <Group justify="space-between" gap="xs">
        <Title order={3}>{t('record.recent')}</Title>
        <Anchor component={Link} to={`/record/${memberId}`} fw={700}>
          {t('record.open')}
        </Anchor>
      </Group>
      <QueryState query={useRecord(memberId)}>
        {({contacts}) => (
          <Stack gap="sm">
            {contacts.length === 0 && (
              <Text c="dimmed">{t('record.empty.contacts')}</Text>
            )}
            {contacts.slice(0, RECENT_CONTACTS).map((contact) => (
              <ContactCard key={contact.id} contact={contact} />
            ))}
          </Stack>
        )}
      </QueryState>
    </>
  );
};
