import i18n from '../locales';
import {openLink} from '../services/device/links';
import {ask} from './feedback';

export const dial = async (number) => {
  if (!(await openLink(`tel:${number.replace(/[^\d+]/g, '')}`))) {
    ask({
      title: i18n.t('emergency.cannotDial'),
      message: i18n.t('emergency.dialElsewhere', {number}),
    });
  }
};
