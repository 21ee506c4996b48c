import {createCallConnection} from '@telehealth/client/callConnection';
import {ignoreFailure} from '@telehealth/client/observable';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import uuid from 'react-native-uuid';
import {useSelector} from 'react-redux';
import {useForeground} from '../../../hook/useForeground';
import {useObservable} from '../../../hook/useObservable';
import i18n from '../../../locales';
import {api} from '../../../services/api';
import {holdCallAudio, setSpeaker} from '../../../services/device/callAudio';
import {
  startCallService,
  stopCallService,
} from '../../../services/device/notifications';
import {hasPermission} from '../../../services/device/permissions';
import {StreamSound, rtc} from '../../../services/device/webrtc';
import {socket} from '../../../services/socket';
import {activeConnection, refreshCalls} from '../../../store/call/actions';

// Android cuts the microphone in the background unless this service runs, and
// refuses to start it for a device that has not been granted.
const runCallService = () => {
  const started = hasPermission('camera')
    .then((camera) =>
      startCallService({
        title: i18n.t('call.inProgress'),
        body: i18n.t('call.tapToReturn'),
        camera,
      }),
    )
    .catch(ignoreFailure);
  return () => {
    started.then(stopCallService);
  };
};

const CallMedia = ({callId}) => {
  const {devices, speaker} = useSelector((state) => state.call);
  const [connection] = useState(() =>
    createCallConnection({
      api,
      socket,
      rtc,
      newId: () => uuid.v4(),
      callId,
      side: 'member',
      ...devices,
    }),
  );
  const {status, microphone, remoteAudio} = useObservable(connection);
  const hasMicrophone = Boolean(microphone);
  const cameraFrozen = !useForeground() && Platform.OS === 'ios';

  useEffect(holdCallAudio, []);
  useEffect(() => {
    activeConnection.set(connection);
    connection.start();
    return () => {
      activeConnection.set(null);
      connection.close();
    };
  }, [connection]);
  useEffect(
    () => (hasMicrophone ? runCallService() : undefined),
    [hasMicrophone],
  );
  useEffect(() => {
    setSpeaker(speaker);
  }, [speaker]);
  useEffect(() => {
    connection.setPaused(cameraFrozen);
  }, [connection, cameraFrozen]);
  useEffect(() => {
    if (status === 'closed') {
      refreshCalls();
    }
  }, [status]);

  return remoteAudio && <StreamSound stream={remoteAudio} speaker={speaker} />;
};

export default CallMedia;
