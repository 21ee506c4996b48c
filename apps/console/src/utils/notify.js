import {notifications} from '@mantine/notifications';
import i18next from 'i18next';
import {describeProblem} from './format.js';

const notify = (options) =>
  notifications.show({
    withBorder: true,
    closeButtonProps: {'aria-label': i18next.t('common.close')},
    ...options,
  });

export const notifyDone = (message) =>
  notify({message, color: 'green', role: 'status'});

export const notifyProblem = (error) =>
  notify({message: describeProblem(error), color: 'red', autoClose: 10_000});
