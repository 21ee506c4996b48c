import {useSessionStorage, useWindowEvent} from '@mantine/hooks';
import {browserRtc} from '@telehealth/client/browserRtc';
import {createCallConnection} from '@telehealth/client/callConnection';
import {useEffect, useState} from 'react';
import {api} from '../../services/api.js';
import {socket} from '../../services/socket.js';
import {watchTakeover} from './watchTakeover.js';

// The professional's own call and its connection. Only the tab that answered
// connects, so a second tab does not take the call from under the first.
export const useLine = (call) => {
  const [answeredId, answerHere] = useSessionStorage({
    key: 'call',
    getInitialValueInEffect: false,
  });
  const [connection, setConnection] = useState(null);
  const isHere = Boolean(call) && call.id === answeredId;
  const callId = isHere && call.state === 'in_call' ? call.id : null;

  useEffect(() => {
    if (!callId) {
      return;
    }
    const run = crypto.randomUUID();
    const stopWatching = watchTakeover({
      callId,
      run,
      onLost: () => answerHere(null),
    });
    const made = createCallConnection({
      api,
      socket,
      rtc: browserRtc,
      newId: () => run,
      callId,
      side: 'staff',
    });
    setConnection(made);
    made.start();
    return () => {
      stopWatching();
      made.close();
      setConnection(null);
    };
  }, [callId, answerHere]);

  useWindowEvent('beforeunload', (event) => isHere && event.preventDefault());

  return {call, connection, isHere, answerHere};
};
