import {useMutation} from '@tanstack/react-query';
import {isOffline} from '@telehealth/client/api';
import {EMERGENCY_NUMBERS} from '@telehealth/rules/emergency';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {callRequested, selectCall, selectIsLive} from '../store/call';
import {showCall} from '../utils/careNavigation';
import {dial} from '../utils/dial';
import {ask, toast} from '../utils/feedback';
import {toastProblem} from '../utils/problems';
import {useConfig} from './useAccount';

const offerThePhone = async (t, serviceLine) => {
  const emergencies = Object.entries(EMERGENCY_NUMBERS).map(
    ([service, number]) => ({
      label: `${t(`emergency.${service}`, {number})} · ${t(`emergency.${service}Hint`)}`,
      value: number,
      variant: 'dangerText',
    }),
  );
  const number = await ask({
    title: t('common.offline'),
    message: t('call.offlineHint'),
    choices: [
      {
        label: t('care.callHint', {number: serviceLine}),
        value: serviceLine,
        icon: 'phone',
      },
      ...emergencies,
    ].filter(({value}) => value),
  });
  return number && dial(number);
};

// Starts a call of this kind and shows it; one already live is shown instead.
// `prepare` resolves to how the devices start, or to nothing to back out.
// `request` asks the server for the Call.
export const useStartCall = (kind, {prepare, request, onStarted}) => {
  const {t} = useTranslation();
  const store = useStore();
  const serviceLine = useConfig()?.phoneNumber;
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
    onError: (error) => {
      if (isOffline(error)) {
        offerThePhone(t, serviceLine);
      } else {
        toastProblem(error);
      }
    },
  });
  return {start: () => isPending || mutate(), starting: isPending};
};
