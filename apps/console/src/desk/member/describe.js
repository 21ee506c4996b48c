import {ageOn, serviceDate} from '@telehealth/rules/dates';
import i18next from 'i18next';
import {serverNow} from '../../services/api.js';

export const describeAge = ({birthDate}) =>
  i18next.t('record.age', {count: ageOn(birthDate, serviceDate(serverNow()))});

export const describePerson = ({name, registryNumber}) =>
  [name, registryNumber].filter(Boolean).join(' · ');
