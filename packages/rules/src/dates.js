export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const isCalendarDate = (text) =>
  /^[12]\d{3}-\d{2}-\d{2}$/.test(text) &&
  new Date(`${text}T00:00:00Z`).toJSON()?.startsWith(text) === true;

// Reads YYYY-MM-DD or a day-first date as typed in Brazil; null if it is neither.
export const readCalendarDate = (text) => {
  const typed = text.trim();
  const dayFirst =
    /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/.exec(typed) ??
    /^(\d{2})(\d{2})(\d{4})$/.exec(typed);
  const date = dayFirst
    ? `${dayFirst[3]}-${dayFirst[2].padStart(2, '0')}-${dayFirst[1].padStart(2, '0')}`
    : typed;
  return isCalendarDate(date) ? date : null;
};

export const formatCalendarDate = (date) => date.split('-').reverse().join('/');

export const maskTypedDate = (text) =>
  text
    .replace(/^(\d)[/.-]/, '0$1')
    .replace(/^(\d{2})[/.-]?(\d)[/.-]/, (_, day, month) => `${day}0${month}`)
    .replace(/\D/g, '')
    .slice(0, 8)
    .replace(/^(\d{2})(\d)/, '$1/$2')
    .replace(/^(\d{2}\/\d{2})(\d)/, '$1/$2');

// The date in Brasília, which has kept UTC−3 all year since 2019.
export const serviceDate = (now) =>
  new Date(now - 3 * HOUR).toISOString().slice(0, 10);

export const ageOn = (birthDate, date) =>
  date.slice(0, 4) -
  birthDate.slice(0, 4) -
  (date.slice(5) < birthDate.slice(5) ? 1 : 0);
