import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {callRequested, selectCall, selectIsLive} from '../store/call';
import {showCall} from '../utils/careNavigation';
import {toast} from '../utils/feedback';
import {toastProblem} from '../utils/problems';

// Starts a call of this kind and shows it; one already live is shown instead.
// `prepare` resolves to how the devices start, or to nothing to back out.
// `request` asks the server for the Call.
export const useStartCall = (kind, {prepare, request, onStarted}) => {
  const {t} = useTranslation();
  const store = useStore();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => {
      if (selectIsLive(store.getState())) {
        if (selectCall(store.getState()).kind !== kind) {
          toast(t('call.oneAtATime'));
        }
        return showCall();
      }
      const devices = await prepare();
      if (devices) {
        store.dispatch(callRequested({call: await request(), devices}));
        onStarted?.();
        showCall();
      }
    },
    onError: toastProblem,
  });
  return {start: () => isPending || mutate(), starting: isPending};
};
