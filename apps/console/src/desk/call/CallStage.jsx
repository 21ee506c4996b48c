import {Avatar, Box, Button, Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../hooks/useStore.js';
import {useDesk} from '../context.js';
import {CallControls} from './CallControls.jsx';
import {callNotice, remotePicture} from './callNotice.js';
import {Picture} from './Media.jsx';

export const CallStage = () => {
  const {t} = useTranslation();
  const {line} = useDesk();
  const media = useStore(line.connection);
  const notice = callNotice(line, media);
  const picture = remotePicture(media);
  // A refusal usually takes the camera along with the microphone.
  const reopenDevices = async () => {
    await line.connection.start();
    const {microphone, cameraFailed} = line.connection.getState();
    if (microphone && cameraFailed) {
      await line.connection.setCameraOff(false);
    }
  };
  return (
    <section className="call-stage" aria-label={t('call.title')}>
      {picture ? (
        <Picture
          stream={picture}
          className="call-remote"
          data-testid="remote-video"
          aria-label={line.call.member.name}
        />
      ) : (
        <Avatar
          name={line.call.member.name}
          size={80}
          variant="filled"
          color="blue"
          m="auto"
          aria-hidden
        />
      )}
      {media?.camera && (
        <Picture
          stream={media.camera}
          className="call-self"
          aria-label={t('call.self')}
        />
      )}
      <Stack
        pos="absolute"
        top={10}
        left={10}
        right={150}
        gap="xs"
        align="flex-start"
        role="status">
        {notice && (
          <Text className="call-notice">{t(`call.notices.${notice}`)}</Text>
        )}
        {notice === 'elsewhere' && (
          <Button onClick={() => line.answerHere(line.call.id)}>
            {t('call.joinHere')}
          </Button>
        )}
        {notice === 'no_microphone' && (
          <Button onClick={reopenDevices}>{t('common.retry')}</Button>
        )}
      </Stack>
      <Box pos="absolute" bottom={10} left={0} right={0}>
        <CallControls />
      </Box>
    </section>
  );
};
