import {Button, Group, Paper, Stack, Text} from '@mantine/core';
import {IconPhone} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {OpenTitle} from '../../components/OpenTitle.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {summaryDraftKey} from '../../desk/draftKeys.js';
import {describeAge} from '../../desk/member/describe.js';
import {Identity} from '../../desk/member/Identity.jsx';
import {useMember} from '../../desk/member/queries.js';
import {PhoneCallForm} from '../../desk/PhoneCallForm.jsx';
import {useInlineForm} from '../../hooks/useInlineForm.js';
import {RecordTabs} from './RecordTabs.jsx';
import {RevokeLogin} from './RevokeLogin.jsx';

export const MemberRecord = ({memberId}) => {
  const {t} = useTranslation();
  const {isOpen, autoFocus, close, opener} = useInlineForm(
    summaryDraftKey(memberId, 'phone'),
  );
  return (
    <QueryState query={useMember(memberId)}>
      {(member) => (
        <Stack p="lg" maw={1000}>
          <Group justify="space-between">
            <div>
              <OpenTitle>{member.name}</OpenTitle>
              <Text c="dimmed">{describeAge(member)}</Text>
            </div>
            <Group gap="sm">
              {member.hasLogin && <RevokeLogin member={member} />}
              <Button
                leftSection={<IconPhone size={18} aria-hidden />}
                {...opener}>
                {t('queue.logPhoneCall')}
              </Button>
            </Group>
          </Group>
          <Identity member={member} />
          {isOpen && (
            <Paper bg="var(--wash)" p="md">
              <PhoneCallForm
                memberId={memberId}
                autoFocus={autoFocus}
                onSigned={close}
                onCancel={close}
              />
            </Paper>
          )}
          <RecordTabs memberId={memberId} />
        </Stack>
      )}
    </QueryState>
  );
};
