import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../../assets/styles/theme';
import {Button, IconDisc} from '../../../components/Common';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {openSettings} from '../../../services/device/permissions';
import ChatButton from './ChatButton';
import {StageMessage} from './Stage';

const ICONS = {
  failed: 'wifi-alert',
  no_microphone: 'microphone-off',
  audioOnly: 'phone-in-talk',
  peerCameraOff: 'account',
  peerPaused: 'account',
};
const NEEDS_CHAT = ['failed', 'no_microphone'];

// Why the other side's picture is not shown, or null if it is.
export const reasonForNoPicture = ({status, audioOnly, peer, remoteVideo}) => {
  if (['reconnecting', ...NEEDS_CHAT].includes(status)) {
    return status;
  }
  if (status !== 'connected' || !remoteVideo) {
    return 'connecting';
  }
  if (audioOnly) {
    return 'audioOnly';
  }
  if (peer?.cameraOff) {
    return 'peerCameraOff';
  }
  return peer?.paused ? 'peerPaused' : null;
};

const NoPicture = ({reason, name, call, connection}) => {
  const {t} = useTranslation();
  const {white} = useColors();
  const title = t(`call.noPicture.${reason}`, {name});
  useAnnouncement(title);
  const icon = ICONS[reason] ? (
    <IconDisc name={ICONS[reason]} size={72} />
  ) : (
    <ActivityIndicator aria-hidden size="large" color={white} />
  );
  return (
    <StageMessage
      icon={reason !== 'no_microphone' && icon}
      title={title}
      hint={t(`call.noPicture.${reason}Hint`, {defaultValue: ''})}>
      {NEEDS_CHAT.includes(reason) && <ChatButton call={call} />}
      {reason === 'no_microphone' && (
        <>
          <Button
            icon="cog"
            title={t('common.openSettings')}
            onPress={openSettings}
          />
          <Button
            icon="refresh"
            title={t('common.retry')}
            onPress={connection.start}
          />
        </>
      )}
    </StageMessage>
  );
};

export default NoPicture;
