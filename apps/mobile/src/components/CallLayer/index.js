import {useEffect, useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {useCallAlerts} from '../../hook/useCallAlerts';
import {keepScreenOn} from '../../services/device/callAudio';
import {selectCall, selectIsLive, selectPhase} from '../../store/call';
import {currentRouteName, watchRoute} from '../../utils/careNavigation';
import {CARE_ROUTES} from '../../variables/careRoutes';
import CallBar from './_Partials/CallBar';

// WebRTC loads with the first call.
const LazyMedia = (props) => {
  const CallMedia = require('./_Partials/CallMedia').default;
  return <CallMedia {...props} />;
};

// Holds the call above navigation, so that it carries on whichever screen is
// open. Away from the call screen it shows as a bar under the app.
const CallLayer = () => {
  const call = useSelector(selectCall);
  const phase = useSelector(selectPhase);
  const live = useSelector(selectIsLive);
  const onCallScreen = useSyncExternalStore(
    watchRoute,
    () => currentRouteName() === CARE_ROUTES.CALL,
  );
  useCallAlerts(call, phase, onCallScreen);
  useEffect(() => (live ? keepScreenOn() : undefined), [live]);
  return (
    <>
      {phase === 'in_call' && <LazyMedia key={call.id} callId={call.id} />}
      {live && !onCallScreen && <CallBar call={call} phase={phase} />}
    </>
  );
};

export default CallLayer;
