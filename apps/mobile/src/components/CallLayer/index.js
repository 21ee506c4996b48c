import {useEffect, useSyncExternalStore} from 'react';
import {useSelector} from 'react-redux';
import {useAnnouncement} from '../../hook/useAnnouncement';
import {useCallAlerts} from '../../hook/useCallAlerts';
import {useCallSummary} from '../../hook/useCallSummary';
import {keepScreenOn} from '../../services/device/callAudio';
import {selectCall, selectIsLive, selectPhase} from '../../store/call';
import {currentRoute, watchRoute} from '../../utils/navigation';
import {ROUTES} from '../../variables/routes';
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
    () => currentRoute()?.name === ROUTES.CALL,
  );
  const summary = useCallSummary(call, phase);
  useAnnouncement(summary);
  useCallAlerts(call, phase, onCallScreen);
  useEffect(() => (live ? keepScreenOn() : undefined), [live]);
  return (
    <>
      {phase === 'in_call' && <LazyMedia key={call.id} callId={call.id} />}
      {live && !onCallScreen && <CallBar summary={summary} phase={phase} />}
    </>
  );
};

export default CallLayer;
