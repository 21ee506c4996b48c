import {Button, Group, Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Link, useLocation} from 'react-router';
import {Elapsed} from '../../components/Elapsed.jsx';
import {useStore} from '../../hooks/useStore.js';
import {useDesk} from '../context.js';
import {workPath} from '../queueItems.js';
import {CallControls} from './CallControls.jsx';
import {callNotice, remotePicture} from './callNotice.js';
import {Picture} from './Media.jsx';

// The call, kept in view above every page but its own.
export const CallStrip = () => {
  const {t} = useTranslation();
  const {line} = useDesk();
  const {pathname} = useLocation();
  const media = useStore(line.connection);
  const {call} = line;
  if (!call || pathname === workPath('call', call)) {
    return null;
  }
  const notice = callNotice(line, media);
  const picture = remotePicture(media);
  return (
    <Group
      component="section"
      aria-label={t('call.title')}
      bg="black"
      c="white"
      px="lg"
      py="xs">
      {picture && (
        <Picture
          stream={picture}
          height={64}
          data-testid="remote-video"
          aria-label={call.member.name}
        />
      )}
      <Stack gap={0} flex={1} miw={200}>
        <Text fw={700}>
          {call.member.name}{' '}
          {call.startedAt && <Elapsed since={call.startedAt} ml="sm" />}
        </Text>
        <Text size="xs" role="status">
          {notice && t(`call.notices.${notice}`)}
        </Text>
      </Stack>
      <Button component={Link} to={workPath('call', call)} h={44} radius="xl">
        {t('call.back')}
      </Button>
      <CallControls />
    </Group>
  );
};
