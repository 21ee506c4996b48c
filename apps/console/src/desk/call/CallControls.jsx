import {Group} from '@mantine/core';
import {
  IconHeadphones,
  IconMicrophone,
  IconMicrophoneOff,
  IconPhoneOff,
  IconVideo,
  IconVideoOff,
} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {useAction} from '../../hooks/useAction.js';
import {useStore} from '../../hooks/useStore.js';
import {api} from '../../services/api.js';
import {useDesk} from '../context.js';
import './call.css';

const Toggle = ({on, ...props}) => (
  <IconButton
    className="call-toggle"
    radius="50%"
    aria-pressed={on}
    {...props}
  />
);

export const CallControls = () => {
  const {t} = useTranslation();
  const {call, connection} = useDesk().line;
  const media = useStore(connection);
  const hangUp = useAction(() => api.post(`/api/calls/${call.id}/hang-up`), {
    refresh: 'queue',
  });
  return (
    <Group gap="sm" justify="center">
      {media && (
        <>
          <Toggle
            on={media.muted}
            label={t('call.mute')}
            icon={media.muted ? IconMicrophoneOff : IconMicrophone}
            onClick={() => connection.setMuted(!media.muted)}
          />
          <Toggle
            on={media.cameraOff}
            label={t('call.cameraOff')}
            icon={media.cameraOff ? IconVideoOff : IconVideo}
            onClick={() => connection.setCameraOff(!media.cameraOff)}
          />
          <Toggle
            on={media.audioOnly}
            label={t('call.audioOnly')}
            icon={IconHeadphones}
            onClick={() => connection.setAudioOnly(!media.audioOnly)}
          />
        </>
      )}
      <BusyButton
        color="red"
        h={44}
        radius="xl"
        leftSection={<IconPhoneOff aria-hidden />}
        loading={hangUp.isPending}
        onClick={() => hangUp.mutate()}>
        {t(call.state === 'in_call' ? 'call.hangUp' : 'call.returnToQueue')}
      </BusyButton>
    </Group>
  );
};
