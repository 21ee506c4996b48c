import assert from 'node:assert/strict';
import {test} from 'node:test';
import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {connectCall, latestCall} from '../../testing/calls.js';
import {onSession, psychologySetUp} from '../../testing/sessions.js';
import {discardFiles} from './discardedFiles.js';

// Makes every query on the table fail during `outage`, with the bus unaware.
const without = async ({context: {db}}, table, outage) => {
  await db.schema.alterTable(table).renameTo('away').execute();
  await outage();
  await db.schema.alterTable('away').renameTo(table).execute();
};

test('a call whose deadline fails holds up no other, and is tried again', async (t) => {
  const {server, member} = await psychologySetUp(t);
  const members = [member, await server.as('member3')];
  for (const each of members) {
    await each.post('/api/calls', {kind: 'care'});
  }
  let failures = 1;
  server.context.reactions.on('call.moved', () => assert.ok(failures-- <= 0));
  const states = async () =>
    (await Promise.all(members.map(latestCall))).map(({state}) => state);
  await server.context.deadlines.stop();
  await server.advance(15 * MINUTE);
  assert.deepEqual((await states()).sort(), ['missed', 'waiting']);
  await server.advance(SECOND);
  assert.deepEqual(await states(), ['missed', 'missed']);
});

test('a file that cannot be erased holds up no other', async (t) => {
  const {server} = await psychologySetUp(t);
  const {files, db} = server.context;
  const ids = [
    await files.save(Buffer.from('a')),
    await files.save(Buffer.from('b')),
  ];
  const {remove} = files;
  t.mock.method(files, 'remove', async (id) => {
    assert.notEqual(id, ids[0]);
    await remove(id);
  });
  await discardFiles(server.context, ids);
  await server.advance(MINUTE);
  await assert.rejects(files.read(ids[1]), {code: 'ENOENT'});
  assert.deepEqual(
    await db.selectFrom('discardedFiles').select('id').execute(),
    [{id: ids[0]}],
  );
});

test('no one is a no-show before the outage that kept them out is marked', async (t) => {
  const {server, psychologist, bookConfirmed, at, stateOf} =
    await psychologySetUp(t);
  const session = await bookConfirmed();
  await at(-5 * MINUTE);
  await onSession(psychologist, session, 'join');
  await without(server, 'installation', () => at(20 * MINUTE));
  await server.advance(SECOND);
  assert.equal(await stateOf(session), 'cancelled: service_down');
});

test('a call outlives minutes in which presence could not be written down', async (t) => {
  const {server, member} = await psychologySetUp(t);
  const nurse = await server.as('nurse');
  await Promise.all([member.connect(), nurse.connect()]);
  await connectCall(member, nurse);
  await without(server, 'staff', () => server.advance(3 * MINUTE));
  await server.advance(SECOND);
  assert.equal((await latestCall(member)).state, 'in_call');
});
