// Calendar arithmetic for the fake systems and the tests' expected times. It
// shares no code with the product: it finds a time by reading the clock.

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const clocks = {};
const found = new Map();

export const clockReading = (instant, timeZone) => {
  clocks[timeZone] ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const [date, time] = clocks[timeZone].format(instant).split(' ');
  return {date, time, weekday: new Date(date).getUTCDay()};
};

export const datePlus = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

// The instants at which the clock shows this: two on the night it goes back,
// and an hour later where it skips the time.
export const instantsShowing = (date, time, zone) => {
  const key = `${date}${time}${zone}`;
  if (!found.has(key)) {
    const wanted = Date.parse(`${date}T${time}Z`);
    const shows = (instant) => {
      const reading = clockReading(instant, zone);
      return Date.parse(`${reading.date}T${reading.time}Z`);
    };
    const guess = wanted - (shows(wanted) - wanted);
    const near = [guess - HOUR, guess, guess + HOUR];
    const exact = near.filter((instant) => shows(instant) === wanted);
    found.set(
      key,
      exact.length > 0
        ? exact
        : [near.find((instant) => shows(instant) > wanted)],
    );
  }
  return found.get(key);
};

// When a calendar trigger of iOS next fires; Infinity if its time has passed.
export const nextMatch = ({date, weekday, time}, after, zone) => {
  const today = clockReading(after, zone).date;
  const dates = date
    ? [date]
    : Array.from({length: 9}, (_, days) => datePlus(today, days));
  for (const day of dates) {
    if (weekday === undefined || new Date(day).getUTCDay() === weekday) {
      const next = instantsShowing(day, time, zone).find(
        (instant) => instant > after,
      );
      if (next) {
        return next;
      }
    }
  }
  return Infinity;
};
