import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';
import i18n from '../locales';
import {ring} from '../services/device/callAudio';
import {answerCall} from '../store/call/actions';
import {showCall} from '../utils/careNavigation';
import {toast} from '../utils/feedback';
import {toastProblem} from '../utils/problems';
import {useForeground} from './useForeground';

const NEEDS_THE_MEMBER = ['ringing', 'dropped', 'missed'];

export const answerOrExplain = () => answerCall().catch(toastProblem);

// A member who is watching the queue goes straight into the call. Anywhere else
// the phone rings and waits, so the camera never comes on unexpectedly.
export const useCallAlerts = (call, phase, onCallScreen) => {
  const inFront = useForeground();

  const alert = useEffectEvent(() => {
    if (phase === 'ringing' && onCallScreen && inFront) {
      answerOrExplain();
      return undefined;
    }
    if (NEEDS_THE_MEMBER.includes(phase)) {
      Keyboard.dismiss();
      showCall();
    } else if (phase === 'ended' && !onCallScreen) {
      toast(i18n.t('call.ended'));
    }
    return phase === 'ringing' ? ring() : undefined;
  });

  useEffect(() => alert(), [phase, call?.id]);
};
