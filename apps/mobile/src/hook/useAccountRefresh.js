import {useQuery} from '@tanstack/react-query';
import {SECOND} from '@telehealth/rules/dates';
import {useEffect} from 'react';
import {cardQuery, configQuery, memberQuery} from '../services/account';
import {serverAnswers} from '../services/connection';
import {revokeEndedToken} from '../services/endedToken';
import {queryClient} from '../services/queries';
import {useSignedIn} from './useAccount';
import {useSignal} from './useSignal';

const PROBE_INTERVAL = 5 * SECOND;

// Fetches the card without waiting for it to be opened, so that it is there
// offline. While the server is silent, the config doubles as the probe.
export const useAccountRefresh = () => {
  const enabled = useSignedIn();
  const answers = useSignal(serverAnswers);
  const {dataUpdatedAt} = useQuery({
    ...configQuery,
    refetchInterval: !answers && PROBE_INTERVAL,
  });
  useQuery({...memberQuery, enabled});
  useQuery({...cardQuery, enabled});

  useEffect(() => {
    if (answers) {
      queryClient.refetchQueries(
        {type: 'active', predicate: ({state}) => state.status === 'error'},
        {cancelRefetch: false},
      );
    }
  }, [answers]);

  // Each fresh config shows that the server can be reached.
  useEffect(() => {
    revokeEndedToken();
  }, [dataUpdatedAt]);
};
