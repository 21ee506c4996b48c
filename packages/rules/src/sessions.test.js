import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR, MINUTE, SECOND} from './dates.js';
import {refusalToCancel, refusalToJoin} from './sessions.js';
import {freeStarts} from './slots.js';

const ZONES = {
  'America/Sao_Paulo': '-03:00',
  'America/Manaus': '-04:00',
  'America/Rio_Branco': '-05:00',
};

for (const [timeZone, offset] of Object.entries(ZONES)) {
  const startsAt = `2030-03-05T22:00:00${offset}`;
  const start = Date.parse(startsAt);

  test(`the windows of a 22:00 session hold to the second in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    const session = {mode: 'booked', state: 'confirmed', startsAt};
    const at = (refusal, ...moments) =>
      moments.map((ms) => refusal(session, start + ms));
    assert.deepEqual(at(refusalToCancel, -2 * HOUR, -2 * HOUR + SECOND), [
      null,
      'cancel_too_late',
    ]);
    assert.deepEqual(
      at(
        refusalToJoin,
        -10 * MINUTE - SECOND,
        -10 * MINUTE,
        15 * MINUTE - SECOND,
        15 * MINUTE,
      ),
      ['join_too_early', null, null, 'session_over'],
    );
  });

  test(`late slots keep their local weekday, and their gap from a booking, in ${timeZone}`, () => {
    const schedule = {
      timeZone,
      sessionMinutes: 50,
      gapMinutes: 10,
      daysOff: [],
      weekly: [{weekday: 2, from: '21:00', to: '24:00'}],
    };
    const free = (...booked) =>
      freeStarts(schedule, booked, start - 20 * HOUR, start + 20 * HOUR).map(
        (each) => (each - start) / HOUR,
      );
    assert.deepEqual(free(), [-1, 0, 1]);
    assert.deepEqual(
      free({startsAt: start, endsAt: start + 50 * MINUTE}),
      [-1, 1],
    );
    assert.deepEqual(
      free({startsAt: start + MINUTE, endsAt: start + 51 * MINUTE}),
      [-1],
    );
  });
}
