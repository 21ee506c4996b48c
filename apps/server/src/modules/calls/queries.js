import {LIVE_CALL_STATES} from '@telehealth/rules/calls';
import {sql} from 'kysely';
import {notFound} from '../../database/errors.js';
import {personIn} from '../../database/people.js';

// A booked session's call waits for its own psychologist, outside the queue.
const QUEUE_POSITION = sql`case
  when state <> 'waiting' then 0
  when reserved_for is not null then 1
  else (
    select count(*) from call_requests as ahead
    where ahead.state = 'waiting' and ahead.reserved_for is null
      and ahead.kind = call_requests.kind and ahead.arrival <= call_requests.arrival)
  end`;

export const selectCalls = (db) =>
  db
    .selectFrom('callRequests')
    .selectAll('callRequests')
    .select(personIn('callRequests.staffId').as('staff'));

export const selectPlacedCalls = (db) =>
  selectCalls(db).select(QUEUE_POSITION.as('queuePos'));

export const loadCall = (db, id) =>
  selectPlacedCalls(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const findLiveCall = (db, memberId, kind) =>
  selectPlacedCalls(db)
    .where((eb) => eb.and({memberId, kind}))
    .where('state', 'in', LIVE_CALL_STATES)
    .executeTakeFirst();

// The call that the professional named in `filter` is ringing or is in.
export const findCallWith = (db, filter) =>
  db
    .selectFrom('callRequests')
    .select('id')
    .where((eb) => eb.and(filter))
    .where('state', 'in', ['ringing', 'in_call'])
    .executeTakeFirst();

export const showCall = ({
  loginId,
  staffId,
  arrival,
  memberSeenAt,
  calledBackAt,
  reservedFor,
  ...call
}) => call;
