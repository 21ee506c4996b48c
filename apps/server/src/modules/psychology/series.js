import {DAY} from '@telehealth/rules/dates';
import {LIVE_SESSION_STATES} from '@telehealth/rules/sessions';
import {SERIES_HORIZON_MS} from '@telehealth/rules/slots';
import {refuseOn} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {lockMember} from '../members/lock.js';
import {readMember} from '../members/lookup.js';
import {placeSession} from './place.js';
import {lockSchedule} from './schedules.js';

const WEEK = 7 * DAY;
const NO_SHOWS_THAT_END_A_SERIES = 3;

export const endSeries = (db, id) =>
  db
    .updateTable('sessionSeries')
    .set({ended: true})
    .where('id', '=', id)
    .execute();

// A series with no week left to attend offers nothing to cancel, so it gives way.
export const startSeries = async (db, {startsAt, ...series}) => {
  await db
    .updateTable('sessionSeries')
    .set({ended: true})
    .where((eb) => eb.and({memberId: series.memberId, ended: false}))
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('sessions')
            .select('sessions.id')
            .whereRef('seriesId', '=', 'sessionSeries.id')
            .where('state', 'in', LIVE_SESSION_STATES),
        ),
      ),
    )
    .execute();
  return db
    .insertInto('sessionSeries')
    .values({...series, nextAt: new Date(+startsAt + WEEK)})
    .returningAll()
    .executeTakeFirst()
    .catch(refuseOn({series_member_key: 'series_exists'}));
};

// Books the series' weeks up to the horizon. A week that is not free is written
// down as cancelled, so that the member is told of it. Gives the weeks skipped.
export const bookWeeksAhead = async (context, schedule, series) => {
  const {db, clock} = context;
  const {id: seriesId, memberId, loginId, psychologistId, confirmed} = series;
  const skipped = [];
  let start = +series.nextAt;
  for (; start <= +clock.now() + SERIES_HORIZON_MS; start += WEEK) {
    const week = {seriesId, memberId, loginId, startsAt: new Date(start)};
    if (
      !(await placeSession(context, schedule, {
        ...week,
        state: confirmed ? 'confirmed' : 'requested',
      }))
    ) {
      skipped.push(week.startsAt);
      await db
        .insertInto('sessions')
        .values({
          ...week,
          psychologistId,
          endsAt: week.startsAt,
          mode: 'booked',
          state: 'cancelled',
          cancelReason: 'unavailable',
        })
        .execute();
    }
  }
  await db
    .updateTable('sessionSeries')
    .set({nextAt: new Date(start)})
    .where('id', '=', seriesId)
    .execute();
  return skipped;
};

const isAbandoned = async (db, seriesId) => {
  const latest = await db
    .selectFrom('sessions')
    .select('state')
    .where('seriesId', '=', seriesId)
    .where((eb) =>
      eb('state', 'in', ['done', 'no_show']).or('cancelReason', '=', 'expired'),
    )
    .orderBy('startsAt', 'desc')
    .limit(NO_SHOWS_THAT_END_A_SERIES)
    .execute();
  return (
    latest.filter(({state}) => state !== 'done').length ===
    NO_SHOWS_THAT_END_A_SERIES
  );
};

const dueSeries = (db, now) =>
  db
    .selectFrom('sessionSeries')
    .selectAll()
    .where('ended', '=', false)
    .where('nextAt', '<=', new Date(+now + SERIES_HORIZON_MS));

const renewOne = atomic(
  async (context, {id, psychologistId, memberId}, now) => {
    const {db} = context;
    await lockMember(db, memberId);
    const schedule = await lockSchedule(db, psychologistId);
    const series = await dueSeries(db, now)
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    if (!series) {
      return;
    }
    const {status} = await readMember(context, memberId);
    if (!schedule || status === 'ended' || (await isAbandoned(db, id))) {
      await endSeries(db, id);
    } else {
      await bookWeeksAhead(context, schedule, series);
    }
  },
);

export const renewSeries = (context, now) =>
  context.deadlines.forEach(dueSeries(context.db, now), (series) =>
    renewOne(context, series, now),
  );
