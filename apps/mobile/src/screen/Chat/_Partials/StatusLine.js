import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../assets/styles/variables';
import {Text} from '../../../components/Common';
import ServiceLine from '../../../components/ServiceLine';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {useObservable} from '../../../hook/useObservable';
import {useOnDuty} from '../../../hook/useOnDuty';
import {socket} from '../../../services/socket';
import {firstNameOf} from '../../../utils/people';

// With the keyboard open, the messages have little room left.
const LARGEST_TEXT = 1.4;

const styles = StyleSheet.create({
  line: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs},
});

const statusKey = ({kind, thread, messages, typing}, link, onDuty) => {
  if (link === 'offline') {
    return 'chat.reconnecting';
  }
  if (typing) {
    return 'chat.typing';
  }
  if (thread?.status === 'closed') {
    return (kind !== 'care' || messages.length > 0) && `chat.${kind}.closed`;
  }
  if (!thread || thread.owner) {
    return null;
  }
  return kind === 'care' && onDuty === false
    ? 'chat.nobodyOnDuty'
    : `chat.${kind}.waiting`;
};

// What the system has to say. It is never a bubble: those come from people.
const StatusLine = (state) => {
  const {t} = useTranslation();
  const link = useObservable(socket).status;
  const key = statusKey(state, link, useOnDuty(state.kind));
  const status = key && t(key, {name: firstNameOf(state.thread?.owner)});
  // Typing comes and goes, and would talk over the messages.
  useAnnouncement(key !== 'chat.typing' && status);
  return (
    <View role="status" style={key && styles.line}>
      {key ? (
        <Text variant="label" center maxFontSizeMultiplier={LARGEST_TEXT}>
          {status}
        </Text>
      ) : null}
      {key === 'chat.nobodyOnDuty' && (
        <ServiceLine maxFontSizeMultiplier={LARGEST_TEXT} />
      )}
    </View>
  );
};

export default StatusLine;
