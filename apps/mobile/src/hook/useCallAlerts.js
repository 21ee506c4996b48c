import {useEffect, useEffectEvent} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import i18n from '../locales';
import {ring} from '../services/device/callAudio';
import {store} from '../store';
import {answerCall} from '../store/call/actions';
import {showCall} from '../utils/careNavigation';
import {dismissDialog, toast} from '../utils/feedback';
import {useForeground} from './useForeground';

const NEEDS_THE_MEMBER = ['ringing', 'dropped', 'missed', 'cancelled'];

// A member who is watching the queue goes straight into the call. Anywhere else
// the phone rings and waits, so the camera never comes on unexpectedly.
export const useCallAlerts = (call, phase, onCallScreen) => {
  const inFront = useForeground();
  const {left, answering} = useSelector((state) => state.call);

  const alert = useEffectEvent(() => {
    if (phase === 'ringing' && onCallScreen && inFront) {
      answerCall();
    } else if (!left && NEEDS_THE_MEMBER.includes(phase)) {
      Keyboard.dismiss();
      dismissDialog();
      showCall();
    } else if (phase === 'ended' && !onCallScreen) {
      toast(i18n.t('call.ended'));
    }
  });

  useEffect(() => {
    alert();
  }, [phase, call?.id]);

  // Read afresh: the effect above may just have answered.
  useEffect(
    () =>
      phase === 'ringing' && !store.getState().call.answering
        ? ring()
        : undefined,
    [phase, answering],
  );
};
