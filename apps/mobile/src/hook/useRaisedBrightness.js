import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {raiseBrightness} from '../services/device/brightness';
import {useForeground} from './useForeground';

// For as long as the screen is in view.
export const useRaisedBrightness = () => {
  const focused = useIsFocused();
  const inFront = useForeground();
  useEffect(
    () => (focused && inFront ? raiseBrightness() : undefined),
    [focused, inFront],
  );
};
