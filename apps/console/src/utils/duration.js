import {DAY, HOUR, MINUTE, SECOND} from '@telehealth/rules/dates';

const twoDigits = (number) => String(number).padStart(2, '0');

// 4:07 under an hour, then 2 h 05, then 3 d.
export const formatDuration = (milliseconds) => {
  const count = (unit) => Math.floor(Math.max(0, milliseconds) / unit);
  if (milliseconds >= 2 * DAY) {
    return `${count(DAY)} d`;
  }
  return milliseconds >= HOUR
    ? `${count(HOUR)} h ${twoDigits(count(MINUTE) % 60)}`
    : `${count(MINUTE)}:${twoDigits(count(SECOND) % 60)}`;
};
