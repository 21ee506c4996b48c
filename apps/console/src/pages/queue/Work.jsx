import {Group, Stack, Text, Title} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Elapsed} from '../../components/Elapsed.jsx';
import {describeAge} from '../../desk/member/Identity.jsx';
import {MemberPanel} from '../../desk/member/MemberPanel.jsx';

// The open item, with its member beside it.
export const Work = ({
  item: {section, type, since, work},
  actions,
  aside,
  children,
}) => {
  const {t} = useTranslation();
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
        <MemberPanel
          memberId={work.memberId}
          call={type === 'call' ? work : null}>
          {aside}
        </MemberPanel>
      </Stack>
    </>
  );
};
