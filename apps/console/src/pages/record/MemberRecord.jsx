import {Button, Group, Paper, Stack, Text, Title} from '@mantine/core';
import {IconPhone} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryState} from '../../components/QueryState.jsx';
import {summaryDraftKey} from '../../desk/draftKeys.js';
import {describeAge} from '../../desk/member/describe.js';
import {Identity} from '../../desk/member/Identity.jsx';
import {useMember} from '../../desk/member/queries.js';
import {PhoneCallForm} from '../../desk/PhoneCallForm.jsx';
import {readDraft} from '../../services/tabStorage.js';
import {RecordTabs} from './RecordTabs.jsx';
import {RevokeLogin} from './RevokeLogin.jsx';

export const MemberRecord = ({memberId}) => {
  const {t} = useTranslation();
  const [logging, setLogging] = useState(() =>
    Boolean(readDraft(summaryDraftKey(memberId, 'phone'))),
  );
  const stopLogging = () => setLogging(false);
  return (
    <QueryState query={useMember(memberId)}>
      {(member) => (
        <Stack p="lg" maw={1000}>
          <Group justify="space-between">
            <div>
              <Title order={2}>{member.name}</Title>
              <Text c="dimmed">{describeAge(member)}</Text>
            </div>
            <Group gap="sm">
              {member.hasLogin && <RevokeLogin member={member} />}
              <Button
                leftSection={<IconPhone size={18} aria-hidden />}
                aria-expanded={logging}
                onClick={() => setLogging(!logging)}>
                {t('queue.logPhoneCall')}
              </Button>
            </Group>
          </Group>
          <Identity member={member} />
          {logging && (
            <Paper bg="var(--wash)" p="md">
              <PhoneCallForm
                memberId={memberId}
                onSigned={stopLogging}
                onCancel={stopLogging}
              />
            </Paper>
          )}
          <RecordTabs memberId={memberId} />
        </Stack>
      )}
    </QueryState>
  );
};
