import {Group, Stack, Text, Title} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Elapsed} from '../../components/Elapsed.jsx';
import {describeAge} from '../../desk/member/describe.js';
import {MemberPanel} from '../../desk/member/MemberPanel.jsx';
import {SessionPanel} from '../../desk/session/SessionPanel.jsx';

// The open item, with its member beside it. A session has its own panel, in
// place of `aside`.
export const Work = ({
  item: {section, type, since, work},
  actions,
  aside,
  children,
}) => {
  const {t} = useTranslation();
  const call = type === 'call' ? work : null;
  return (
    <>
      <section className="pane-main" aria-label={work.member.name}>
        <Group className="pane-header" justify="space-between" gap="sm">
          <Stack gap={0}>
            <Title order={2}>{work.member.name}</Title>
            <Text size="xs" c="dimmed">
              {describeAge(work.member)} · {t(`queue.clocks.${section}`)}{' '}
              <Elapsed since={since} inherit />
            </Text>
          </Stack>
          <Group gap="sm">{actions}</Group>
        </Group>
        {children}
      </section>
      <Stack
        component="aside"
        className="pane-side"
        aria-label={t('common.roles.member')}>
        {work.sessionId ? (
          <SessionPanel
            memberId={work.memberId}
            sessionId={work.sessionId}
            call={call}
          />
        ) : (
          <MemberPanel memberId={work.memberId} call={call}>
            {aside}
          </MemberPanel>
        )}
      </Stack>
    </>
  );
};
