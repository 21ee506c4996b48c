import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {applyLanguage} from '../locales';
import {connected} from '../services/connection';
import {watchConnection} from '../services/device/network';
import {useForeground} from './useForeground';

// Passes the phone's network, focus and language on to whatever follows them.
export const useDeviceState = () => {
  const inFront = useForeground();
  const language = useSelector((state) => state.preferences.language);

  useEffect(
    () =>
      watchConnection((isConnected) => {
        connected.set(isConnected);
        onlineManager.setOnline(isConnected);
      }),
    [],
  );
  useEffect(() => focusManager.setFocused(inFront), [inFront]);
  useEffect(() => applyLanguage(language), [language, inFront]);
};
