import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY, HOUR, SECOND} from '@telehealth/rules/dates';
import {
  SLOT,
  onSession,
  psychologySetUp,
  sessionsOf,
} from '../../../testing/sessions.js';
import {createMemberLogin} from '../accounts/logins.js';

const later = (ms) => new Date(Date.parse(SLOT) + ms).toISOString();
const slotsOf = async (person, query) =>
  (await person.get('/api/sessions/slots', query)).items.map(
    ({startsAt}) => startsAt,
  );
const TUESDAY_MORNING = {
  profile: '',
  sessionMinutes: 50,
  gapMinutes: 10,
  daysOff: [],
  weekly: [{weekday: 2, from: '09:00', to: '11:00'}],
};

test('slots follow the psychologist’s own zone, gap and days off', async (t) => {
  const {psychologist} = await psychologySetUp(t);
  const firstHours = {
    'America/Sao_Paulo': 12,
    'America/Manaus': 13,
    'America/Rio_Branco': 14,
  };
  for (const [timeZone, hour] of Object.entries(firstHours)) {
    await psychologist.put('/api/me/schedule', {
      ...TUESDAY_MORNING,
      timeZone,
      daysOff: ['2030-03-12'],
    });
    assert.deepEqual(
      await slotsOf(psychologist, {to: '2030-03-20T00:00:00Z'}),
      ['05', '19'].flatMap((day) =>
        [hour, hour + 1].map((h) => `2030-03-${day}T${h}:00:00.000Z`),
      ),
    );
  }
});

test('ASVS 2.3.4: 50 members asking for one slot at once make one booking, and cancelling frees it', async (t) => {
  const {server, member, psychologist, book} = await psychologySetUp(t);
  const rivals = [];
  for (let index = 0; index < 50; index++) {
    const cpf = String(index);
    const {id: memberId} = await server.context.db
      .insertInto('members')
      .values({
        cpf,
        name: cpf,
        cardNumber: cpf,
        birthDate: '1980-01-01',
        planName: '',
        cardValidUntil: '2040-01-01',
        status: 'active',
      })
      .returning('id')
      .executeTakeFirst();
    await createMemberLogin(server.context, {memberId, passwordHash: ''});
    rivals.push(await server.as(cpf));
  }
  const spellings = [
    SLOT,
    '2030-03-05T10:00:00-03:00',
    '2030-03-05T08:00:00-05:00',
  ];
  const results = await Promise.allSettled(
    rivals.map((rival, index) => book({startsAt: spellings[index % 3]}, rival)),
  );
  assert.equal(
    results.filter(({reason}) => reason?.code === 'slot_taken').length,
    49,
  );
  assert.equal(
    (await slotsOf(member, {psychologistId: psychologist.id})).includes(SLOT),
    false,
  );

  const winner = results.findIndex(({value}) => value);
  await onSession(rivals[winner], results[winner].value, 'cancel');
  assert.equal((await book()).state, 'requested');
});

test('a member cannot be with two psychologists at once, nor book outside the hours', async (t) => {
  const {server, member, book} = await psychologySetUp(t);
  const other = await server.as('psychologist2');
  await other.put('/api/me/schedule', {
    ...TUESDAY_MORNING,
    timeZone: 'America/Sao_Paulo',
    weekly: [{weekday: 2, from: '10:30', to: '12:30'}],
  });
  const id = randomUUID();
  assert.deepEqual([(await book({id})).id, (await book({id})).id], [id, id]);
  await assert.rejects(book({id, weekly: true}), {code: 'member_busy'});
  await assert.rejects(
    book({psychologistId: other.id, startsAt: later(HOUR / 2)}),
    {code: 'member_busy'},
  );
  assert.equal((await slotsOf(member)).includes(later(HOUR / 2)), false);
  for (const startsAt of [
    later(2 * HOUR),
    later(HOUR + SECOND),
    later(-7 * DAY),
    later(70 * DAY),
  ]) {
    await assert.rejects(book({startsAt}), {code: 'slot_taken'}, startsAt);
  }
});

test('a confirmed session can be cancelled at 2:00:00 and not at 1:59:59; a request always can', async (t) => {
  const {member, psychologist, book, bookConfirmed, at, stateOf} =
    await psychologySetUp(t);
  const first = await bookConfirmed();
  await at(-2 * HOUR);
  await onSession(member, first, 'cancel');
  assert.equal(await stateOf(first), 'cancelled: member');

  const withdrawn = await book();
  await at(-2 * HOUR + SECOND);
  assert.equal(
    (await onSession(member, withdrawn, 'cancel')).state,
    'cancelled',
  );
  const binding = await bookConfirmed();
  await assert.rejects(onSession(member, binding, 'cancel'), {
    code: 'cancel_too_late',
  });
  await assert.rejects(
    onSession(member, binding, 'reschedule', {startsAt: later(DAY)}),
    {code: 'cancel_too_late'},
  );
  await assert.rejects(onSession(psychologist, binding, 'cancel'), {
    code: 'reason_required',
  });
  assert.equal(
    (await onSession(psychologist, binding, 'cancel', {note: 'I am ill'}))
      .cancelNote,
    'I am ill',
  );
});

test('rescheduling keeps the old slot unless the new one is won', async (t) => {
  const {server, member, book, bookConfirmed, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await book({startsAt: later(HOUR)}, await server.as('member3'));
  await assert.rejects(
    onSession(member, session, 'reschedule', {startsAt: later(HOUR)}),
    {code: 'slot_taken'},
  );
  assert.equal(await stateOf(session), 'confirmed');
  const moved = await onSession(member, session, 'reschedule', {
    startsAt: later(DAY),
  });
  assert.deepEqual(
    [await stateOf(session), moved.state, moved.startsAt],
    ['cancelled: rescheduled', 'requested', later(DAY)],
  );
});

test('a weekly series is confirmed once, renews itself, tells of a week off, and ends', async (t) => {
  const {server, member, psychologist, book, at} = await psychologySetUp(t);
  const schedule = await psychologist.get('/api/me/schedule');
  await psychologist.put('/api/me/schedule', {
    ...schedule,
    daysOff: ['2030-03-19'],
  });
  const first = await book({weekly: true});
  assert.deepEqual(first.skipped, [later(14 * DAY)]);
  await assert.rejects(book({weekly: true, startsAt: later(DAY)}), {
    code: 'series_exists',
  });
  await onSession(psychologist, first, 'confirm');
  const states = async () =>
    (await sessionsOf(member)).map(
      ({state, cancelReason}) => cancelReason ?? state,
    );
  assert.deepEqual(await states(), [
    'confirmed',
    'confirmed',
    'unavailable',
    ...Array(5).fill('confirmed'),
  ]);

  await at(7 * DAY - HOUR);
  assert.deepEqual((await states()).slice(7), ['confirmed', 'confirmed']);
  await onSession(member, first, 'cancel', {scope: 'series'});
  await server.advance(HOUR);
  assert.deepEqual((await states()).slice(1), [
    'confirmed',
    'unavailable',
    ...Array(6).fill('member'),
  ]);
});

test('changing hours keeps bookings and names those now outside', async (t) => {
  const {psychologist, bookConfirmed, stateOf} = await psychologySetUp(t);
  const session = await bookConfirmed();
  const schedule = await psychologist.get('/api/me/schedule');
  const {outside} = await psychologist.put('/api/me/schedule', {
    ...schedule,
    daysOff: ['2030-03-05'],
  });
  assert.deepEqual(
    outside.map(({id}) => id),
    [session.id],
  );
  assert.equal(await stateOf(session), 'confirmed');
});

test('a psychologist books the next session only for someone they treat, who is offered them first', async (t) => {
  const {server, psychologist, book} = await psychologySetUp(t);
  const [patient, stranger] = [
    await server.as('member'),
    await server.as('member3'),
  ];
  assert.equal(
    (await book({memberId: patient.id}, psychologist)).state,
    'confirmed',
  );
  await assert.rejects(
    book({memberId: stranger.id, startsAt: later(HOUR)}, psychologist),
    {code: 'not_found'},
  );
  const [first] = (await patient.get('/api/psychologists')).items;
  assert.deepEqual([first.id, first.lastSeen], [psychologist.id, true]);
});

test('a booking retried while the first is still under way gives that one booking', async (t) => {
  const {book} = await psychologySetUp(t);
  const id = randomUUID();
  const copies = await Promise.all([1, 2, 3, 4].map(() => book({id})));
  assert.deepEqual(new Set(copies.map((copy) => copy.id)), new Set([id]));
});

test('a series with no week left gives way to a new one', async (t) => {
  const {member, book} = await psychologySetUp(t);
  await book({weekly: true});
  const another = () => book({startsAt: '2030-03-05T12:00:00Z', weekly: true});
  await assert.rejects(another(), {code: 'series_exists'});
  for (const week of await sessionsOf(member)) {
    await onSession(member, week, 'cancel');
  }
  assert.equal((await another()).state, 'requested');
});
