import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../../assets/styles/variables';
import {IconDisc} from '../../../components/Common';
import RoundButton from '../../../components/RoundButton';
import {answerOrExplain} from '../../../hook/useCallAlerts';
import {hangUp} from '../../../store/call/actions';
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
        onPress={answerOrExplain}
      />
    </View>
  );
  return (
    <Stage staff={staff} controls={controls}>
      <StageMessage
        icon={<IconDisc name="account" size={96} />}
        title={t(dropped ? 'call.stillOn' : 'call.ready', {name: staff.name})}
      />
    </Stage>
  );
};

export default Ringing;
