import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {deviceState} from './deviceState';

const isIos = Platform.OS === 'ios';

export const modals = deviceState('modals', {presented: 0});

// React Native's Modal. It leaves the screen a moment after it is hidden, and
// only iOS says when.
const Modal = ({visible = true, onDismiss, children}) => {
  const tellDismissed = useEffectEvent(
    () => isIos && !visible && onDismiss?.(),
  );
  useEffect(() => {
    if (visible) {
      modals.presented++;
      return () =>
        setTimeout(() => {
          modals.presented--;
          tellDismissed();
        });
    }
  }, [visible]);
  return visible ? children : null;
};

export default Modal;
