import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import layout from '../../../assets/styles/partials/layout';
import RoundButton from '../../../components/RoundButton';
import {speakerChosen} from '../../../store/call';
import {hangUp} from '../../../store/call/actions';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});

const Control = (props) => <RoundButton style={layout.fill} {...props} />;

const Controls = ({connection, media: {muted, cameraOff, audioOnly}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const speaker = useSelector((state) => state.call.speaker);
  return (
    <>
      <View style={styles.row}>
        <Control
          icon={speaker ? 'volume-high' : 'volume-low'}
          caption={t('call.speaker')}
          checked={speaker}
          onPress={() => dispatch(speakerChosen(!speaker))}
        />
        <Control
          icon="phone-in-talk"
          caption={t('call.audioOnly')}
          checked={audioOnly}
          onPress={() => connection.setAudioOnly(!audioOnly)}
        />
        <Control
          icon="camera-flip"
          caption={t('call.flip')}
          disabled={cameraOff}
          onPress={connection.flipCamera}
        />
      </View>
      <View style={styles.row}>
        <Control
          icon="microphone-off"
          caption={t('call.mute')}
          checked={muted}
          onPress={() => connection.setMuted(!muted)}
        />
        <Control
          fill="alert"
          icon="phone-hangup"
          caption={t('call.hangUp')}
          size={64}
          onPress={hangUp}
        />
        <Control
          icon="video-off"
          caption={t('call.cameraOff')}
          checked={cameraOff}
          onPress={() => connection.setCameraOff(!cameraOff)}
        />
      </View>
    </>
  );
};

export default Controls;
