import {useIsFocused} from '@react-navigation/native';
import {createLocalMedia} from '@telehealth/client/localMedia';
import {watchLoudness} from '@telehealth/client/loudness';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Button, Icon, Notice, Text} from '../../../components/Common';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {useObservable} from '../../../hook/useObservable';
import {openSettings} from '../../../services/device/permissions';
import {StreamPicture, rtc} from '../../../services/device/webrtc';

const SPEECH_LEVEL = 0.02;

const useStyles = makeStyles(({colors}) => ({
  picture: {
    height: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.black,
  },
  meter: {
    flexDirection: 'row',
    height: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  level: {backgroundColor: colors.success},
}));

const MicrophoneMeter = ({microphone}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [{level, heard}, setSound] = useState({level: 0, heard: false});
  useEffect(
    () =>
      watchLoudness(rtc, microphone, (next) =>
        setSound((last) => ({
          level: next,
          heard: last.heard || next > SPEECH_LEVEL,
        })),
      ),
    [microphone],
  );
  useAnnouncement(heard && t('deviceCheck.heard'));
  return (
    <View style={layout.row}>
      <Icon name="microphone" color={heard ? 'success' : 'muted'} />
      <View style={[layout.fill, layout.tight]}>
        <Text role="status">
          {t(heard ? 'deviceCheck.heard' : 'deviceCheck.speak')}
        </Text>
        <View style={styles.meter}>
          <View style={[styles.level, {flex: Math.sqrt(level)}]} />
        </View>
      </View>
    </View>
  );
};

const DevicePreview = ({cameraOff}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const inView = useIsFocused();
  const media = useMemo(() => createLocalMedia(rtc, {cameraOff}), [cameraOff]);
  const {camera, microphone, cameraFailed, microphoneFailed} =
    useObservable(media);

  useEffect(() => {
    if (inView) {
      media.open();
      return media.close;
    }
  }, [media, inView]);

  const failed = microphoneFailed ? 'microphone' : cameraFailed && 'camera';
  const tryAgain = () =>
    failed === 'camera' ? media.setCameraOff(false) : media.open();

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(camera ? 'call.yourPicture' : 'call.cameraOff')}
        style={[styles.picture, layout.centered]}>
        {camera ? (
          <StreamPicture
            mirror
            testID="preview-video"
            stream={camera}
            fit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="video-off" color="white" size={48} />
        )}
      </View>
      {microphone && <MicrophoneMeter microphone={microphone} />}
      {failed && (
        <Notice
          tone="warning"
          title={t(`call.denied.${failed}`)}
          action={
            <View style={layout.stack}>
              <Button title={t('common.openSettings')} onPress={openSettings} />
              <Button
                variant="outline"
                title={t('common.retry')}
                onPress={tryAgain}
              />
            </View>
          }>
          {t(`call.denied.${failed}Why`)}
        </Notice>
      )}
    </>
  );
};

export default DevicePreview;
