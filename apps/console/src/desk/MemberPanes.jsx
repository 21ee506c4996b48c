import {Group, Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {OpenTitle} from '../components/OpenTitle.jsx';
import {describeAge} from './member/describe.js';

// The two panes beside a list: what is open for a member, and `side` next to it.
export const MemberPanes = ({
  member,
  badge,
  detail,
  actions,
  side,
  children,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <section className="pane-main" aria-label={member.name}>
        <Group className="pane-header" justify="space-between" gap="sm">
          <div>
            <OpenTitle>
              {member.name} {badge}
            </OpenTitle>
            <Text size="xs" c="dimmed">
              {describeAge(member)} · {detail}
            </Text>
          </div>
          <Group gap="sm">{actions}</Group>
        </Group>
        {children}
      </section>
      <Stack
        component="aside"
        className="pane-side"
        aria-label={t('common.roles.member')}>
        {side}
      </Stack>
    </>
  );
};
