import {Group, Kbd, Stack, Text} from '@mantine/core';
import {IconHeadset, IconMoon} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {Empty} from '../../components/Empty.jsx';
import {useDesk} from '../../desk/context.js';
import {setDuty} from '../../desk/duty.js';
import {useAction} from '../../hooks/useAction.js';
import {useMe} from '../../hooks/useMe.js';

const SHORTCUTS = {
  takeNext: 'Alt + Enter',
  move: 'Alt + ↑ ↓',
  newLine: 'Shift + Enter',
  sign: 'Ctrl + Enter',
};

export const NothingOpen = () => {
  const {t} = useTranslation();
  const me = useMe();
  const hasLeft = Boolean(useParams()['*']);
  const {colleagues} = useDesk().queueQuery.data;
  const duty = useAction(setDuty);
  return (
    <Stack
      className="pane-main"
      align="center"
      justify="safe center"
      bg="var(--surface)"
      p="lg">
      {me.onDuty ? (
        <Empty
          icon={IconHeadset}
          title={t(hasLeft ? 'queue.gone' : 'queue.choose')}>
          {colleagues.length > 0
            ? t('queue.alsoOnDuty', {
                names: colleagues.map(({name}) => name).join(', '),
              })
            : t('queue.alone')}
        </Empty>
      ) : (
        <Empty
          icon={IconMoon}
          action={{
            label: t('queue.goOnDuty'),
            loading: duty.isPending,
            onClick: () => duty.mutate(true),
          }}
          title={t('queue.offDuty')}>
          {t('queue.offDutyHelp')}
        </Empty>
      )}
      <Stack gap="xs">
        {Object.entries(SHORTCUTS).map(([name, keys]) => (
          <Group key={name} gap="sm">
            <Kbd w={130} fz="xs" c="var(--text)">
              {keys}
            </Kbd>
            <Text size="xs" c="dimmed">
              {t(`queue.shortcuts.${name}`)}
            </Text>
          </Group>
        ))}
      </Stack>
    </Stack>
  );
};
