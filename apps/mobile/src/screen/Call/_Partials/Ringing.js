import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {SPACE} from '../../../assets/styles/variables';
import {IconDisc} from '../../../components/Common';
import RoundButton from '../../../components/RoundButton';
import {answerCall, hangUp} from '../../../store/call/actions';
import Stage, {StageMessage} from './Stage';

const BUTTON = 72;

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingBottom: SPACE.md,
  },
});

// A professional has accepted, or the app was closed during a call.
const Ringing = ({call: {staff}, dropped}) => {
  const {t} = useTranslation();
  const answering = useSelector((state) => state.call.answering);
  const controls = (
    <View style={styles.choices}>
      <RoundButton
        fill="alert"
        icon="phone-hangup"
        caption={t(dropped ? 'call.hangUp' : 'call.decline')}
        size={BUTTON}
        onPress={hangUp}
      />
      <RoundButton
        fill="callAnswer"
        icon="video"
        caption={t(dropped ? 'call.rejoin' : 'call.answer')}
        size={BUTTON}
        disabled={answering}
        onPress={answerCall}
      />
    </View>
  );
  return (
    <Stage staff={staff} controls={controls}>
      <StageMessage
        icon={<IconDisc name="account" size={96} />}
        title={t(dropped ? 'call.stillOn' : 'call.ready', {name: staff.name})}
        hint={answering && t('call.noPicture.connecting')}
      />
    </Stage>
  );
};

export default Ringing;
