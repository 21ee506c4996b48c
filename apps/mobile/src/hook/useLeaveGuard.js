import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {confirm} from '../utils/feedback';
import {useCloseScreen} from './useCloseScreen';

// Asks before a screen with unsaved input is left. Returns the function that
// closes it without asking, for after a save.
export const useLeaveGuard = (unsaved) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const close = useCloseScreen();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({data}) => {
    if (
      saved.current ||
      (await confirm({
        title: t('form.discardTitle'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        danger: true,
      }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    saved.current = true;
    close();
  };
};
