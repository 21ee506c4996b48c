import {SECOND} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import RoundButton from '../../../components/RoundButton';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {useNow} from '../../../hook/useNow';
import {useObservable} from '../../../hook/useObservable';
import {useUnread} from '../../../hook/useUnread';
import {StreamPicture} from '../../../services/device/webrtc';
import {showChatOf} from '../../../utils/careNavigation';
import {firstNameOf} from '../../../utils/people';
import {withUnread} from '../../../utils/unread';
import Controls from './Controls';
import NoPicture, {reasonForNoPicture} from './NoPicture';
import Stage from './Stage';

const useStyles = makeStyles(({colors}) => ({
  self: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    width: 84,
    height: 112,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.white,
  },
  notes: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
  },
  note: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.callControl,
  },
}));

const twoDigits = (number) => String(Math.floor(number)).padStart(2, '0');

const Elapsed = ({since}) => {
  const seconds = Math.max(0, (useNow(SECOND) - new Date(since)) / SECOND);
  return `${twoDigits(seconds / 60)}:${twoDigits(seconds % 60)}`;
};

const InCall = ({call, connection}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const media = useObservable(connection);
  const unread = useUnread(call.threadId);
  const reason = reasonForNoPicture(media);
  const name = firstNameOf(call.staff);

  const notes = [
    media.peer?.muted && t('call.peerMuted', {name}),
    media.muted && t('call.youAreMuted'),
    media.cameraFailed && t('call.cameraFailed'),
  ].filter(Boolean);
  useAnnouncement(notes.join('. '));

  return (
    <Stage
      staff={call.staff}
      detail={<Elapsed since={call.startedAt} />}
      controls={<Controls connection={connection} media={media} />}
      corner={
        <RoundButton
          icon="chat"
          label={withUnread(t('chat.title'), unread)}
          badge={unread}
          onPress={() => showChatOf(call)}
        />
      }>
      {reason ? (
        <NoPicture {...{reason, name, call, connection}} />
      ) : (
        <StreamPicture
          testID="remote-video"
          stream={media.remoteVideo}
          fit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.camera && media.status !== 'failed' && (
        <View
          accessible
          role="img"
          aria-label={t('call.yourPicture')}
          style={styles.self}>
          <StreamPicture
            onTop
            testID="self-video"
            stream={media.camera}
            mirror={media.facing === 'user'}
            fit="cover"
            style={layout.fill}
          />
        </View>
      )}
      <View
        role="status"
        pointerEvents="none"
        style={[layout.tight, styles.notes]}>
        {notes.map((note) => (
          <Text
            key={note}
            variant="label"
            color="white"
            maxFontSizeMultiplier={1.4}
            style={styles.note}>
            {note}
          </Text>
        ))}
      </View>
    </Stage>
  );
};

export default InCall;
