import {useSessionStorage, useWindowEvent} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {Activity, useMemo} from 'react';
import {Header} from '../app/Header.jsx';
import {PageRoutes} from '../app/PageRoutes.jsx';
import {useMe} from '../hooks/useMe.js';
import {api} from '../services/api.js';
import {CallAnnouncer} from './call/CallAnnouncer.jsx';
import {CallStrip} from './call/CallStrip.jsx';
import {RemoteSound} from './call/Media.jsx';
import {useLine} from './call/useLine.js';
import {useAttachments} from './chat/useAttachments.js';
import {useOutbox} from './chat/useOutbox.js';
import {DeskContext} from './context.js';
import {DutyTools} from './DutyTools.jsx';
import {LockScreen} from './LockScreen.jsx';
import {QueueAlerts} from './QueueAlerts.jsx';
import {needsAttention, ownCall, queueItems} from './queueItems.js';
import {useSessions} from './session/queries.js';
import {requestsIn} from './session/sessions.js';
import {useIdleLock} from './useIdleLock.js';
import './desk.css';

// The clinical roles' shell. The Queue, the outbox and the call live here, so
// they outlast a change of page and the lock.
export const DeskShell = () => {
  const me = useMe();
  const queueQuery = useQuery({
    queryKey: ['queue'],
    queryFn: () => api.get('/api/queue'),
    // Announcements keep it fresh; this mends a refetch that failed.
    refetchInterval: ({state}) => (state.error ? 5 * SECOND : MINUTE),
    refetchIntervalInBackground: true,
    staleTime: MINUTE,
  });
  const queue = queueQuery.data;
  const sessions = useSessions().data;
  const items = useMemo(
    () => (queue ? queueItems(queue, sessions) : []),
    [queue, sessions],
  );
  const outbox = useOutbox();
  const attachments = useAttachments();
  const hasUnsentPhoto = () =>
    items.some(({work}) => attachments.photos[work.id]) ||
    outbox.getState().items.some(({photo}) => photo);
  useWindowEvent(
    'beforeunload',
    (event) => hasUnsentPhoto() && event.preventDefault(),
  );
  const line = useLine(ownCall(queue));
  const inCall = Boolean(line.connection);
  const {locked, lock, unlock} = useIdleLock(inCall);
  const [soundOn, setSoundOn] = useSessionStorage({
    key: 'sound',
    defaultValue: true,
  });
  const hasChats = items.some(({section}) => section === 'myChats');

  return (
    <DeskContext
      value={{queueQuery, items, outbox, attachments, hasUnsentPhoto, line}}>
      <Header
        counts={{
          queue: items.filter(needsAttention).length,
          agenda: requestsIn(sessions).length,
        }}
        tools={
          !locked && (
            <DutyTools
              hasChats={hasChats}
              soundOn={soundOn}
              onSound={setSoundOn}
            />
          )
        }
        isBehind={queueQuery.isRefetchError}
        onLock={!locked && lock}
      />
      {queue && (
        <QueueAlerts
          items={items}
          soundOn={soundOn}
          onDuty={me.onDuty}
          inCall={inCall}
        />
      )}
      <CallAnnouncer call={line.call} />
      <RemoteSound connection={line.connection} />
      {locked && <LockScreen onUnlock={unlock} />}
      <Activity mode={locked ? 'hidden' : 'visible'}>
        <CallStrip />
        <PageRoutes />
      </Activity>
    </DeskContext>
  );
};
