import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import i18n from '../locales';
import {serverNow} from '../services/clock';

// Each takes an instant (ISO text, milliseconds or a Date) or a YYYY-MM-DD
// date, and writes it in the phone's time zone, without Intl.
const local = (when) => dayjs(when).locale(i18n.t('format.locale'));
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
const NEARBY_DAYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

export const formatAs = (when, pattern) => local(when).format(pattern);
export const formatDate = (when) => formatAs(when, 'DD/MM/YYYY');
export const formatTime = (when) => formatAs(when, 'HH:mm');
export const formatMonth = (when) =>
  capitalised(formatAs(when, i18n.t('format.month')));
export const formatDateTime = (when) =>
  i18n.t('format.dateTime', {date: formatDate(when), time: formatTime(when)});
export const calendarDateOf = (when) => formatAs(when, 'YYYY-MM-DD');

// "Today", "Tomorrow", "Yesterday", or "Wednesday, 6 January".
export const formatDay = (when, now = serverNow()) => {
  const day = local(when).startOf('day');
  const nearby = NEARBY_DAYS[day.diff(dayjs(now).startOf('day'), 'day')];
  if (nearby) {
    return i18n.t(`common.${nearby}`);
  }
  const pattern = day.isSame(now, 'year') ? 'format.day' : 'format.dayAndYear';
  return capitalised(day.format(i18n.t(pattern)));
};
