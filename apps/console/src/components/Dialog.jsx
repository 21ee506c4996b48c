import {Modal} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useFocusReturn} from '../hooks/useFocusReturn.js';

// Dialogs are open while mounted: {editing && <Dialog … />}.
export const Dialog = (props) => {
  const {t} = useTranslation();
  useFocusReturn();
  return (
    <Modal
      opened
      centered
      padding="lg"
      returnFocus={false}
      closeOnClickOutside={false}
      // Its <header> would be a second banner.
      attributes={{header: {role: 'none'}}}
      closeButtonProps={{'aria-label': t('common.close')}}
      {...props}
    />
  );
};
