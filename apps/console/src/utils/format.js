import {problemText} from '@telehealth/rules/problems';
import i18next from 'i18next';

export const describeProblem = ({code, details}) =>
  problemText(code, i18next.language, details);

// Day first and 24 hours in both languages, as everywhere in Brazil.
const locale = () => (i18next.language === 'en' ? 'en-GB' : 'pt-BR');

// Instants are shown in this computer's time zone. For YYYY-MM-DD, use the rules' formatCalendarDate.
export const formatInstant = (instant, options) =>
  new Date(instant).toLocaleString(locale(), options);
export const formatDate = (instant) =>
  formatInstant(instant, {dateStyle: 'short'});
export const formatTime = (instant) =>
  formatInstant(instant, {timeStyle: 'short'});
export const formatDateTime = (instant) =>
  `${formatDate(instant)} ${formatTime(instant)}`;

export const formatNumber = (number) => number.toLocaleString(locale());
