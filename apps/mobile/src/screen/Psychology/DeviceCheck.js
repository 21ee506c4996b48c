import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, Notice, Screen, Switch, Text} from '../../components/Common';
import {useCloseScreen} from '../../hook/useCloseScreen';
import {usePersonal} from '../../hook/useSessions';
import {useStartCall} from '../../hook/useStartCall';
import {joinSession} from '../../services/sessions';
import {selectIsLive} from '../../store/call';
import {acceptDisclaimer} from '../../store/call/actions';
import Consent from './Consent';
import DevicePreview from './_Partials/DevicePreview';

// Tries the camera and microphone. With `sessionId` it is the way into that
// session, and asks for consent first if none is on record.
const DeviceCheck = ({route: {params}}) => {
  const {t} = useTranslation();
  const sessionId = params?.sessionId;
  const consentRequired = usePersonal().data?.consentRequired;
  const inAnotherCall = useSelector(selectIsLive);
  const [audioOnly, setAudioOnly] = useState(false);
  const {start, starting} = useStartCall('psychology', {
    prepare: () => {
      acceptDisclaimer('video');
      return {audioOnly};
    },
    request: () => joinSession(sessionId),
    onStarted: useCloseScreen(),
  });

  if (sessionId && consentRequired) {
    return <Consent />;
  }
  return (
    <Screen
      title={t('deviceCheck.title')}
      footer={
        sessionId && (
          <Button
            title={t('deviceCheck.enter')}
            loading={starting}
            onPress={start}
          />
        )
      }>
      {inAnotherCall ? (
        <Notice tone="warning">{t('deviceCheck.inUse')}</Notice>
      ) : (
        <DevicePreview cameraOff={audioOnly} />
      )}
      {sessionId && (
        <>
          <Switch
            label={t('call.audioOnly')}
            hint={t('deviceCheck.audioOnlyHint')}
            value={audioOnly}
            onChange={setAudioOnly}
          />
          <Text variant="caption">{t('psychology.disclaimer')}</Text>
        </>
      )}
    </Screen>
  );
};

export default DeviceCheck;
