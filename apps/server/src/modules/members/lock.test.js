import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {RING_LIMIT_MS} from '@telehealth/rules/calls';
import {NOTE, act, connectCall} from '../../../testing/calls.js';
import {
  onSession,
  psychologySetUp,
  talkNow,
} from '../../../testing/sessions.js';

const ROUNDS = process.env.FAULTS === 'long' ? 100 : 3;
const options = {
  skip: !process.env.TEST_DATABASE_URL && 'PGlite runs one query at a time',
};

test(
  'simultaneous actions on one session and its call neither deadlock nor fail',
  options,
  async (t) => {
    const {server, member, psychologist} = await psychologySetUp(t);
    const phone = await member.connect();
    const race = (...requests) => Promise.allSettled(requests);

    for (let round = 0; round < ROUNDS; round++) {
      for (const stage of ['waiting', 'ringing', 'in_call']) {
        const call = await talkNow(member);
        const session = {id: call.sessionId};
        if (stage !== 'waiting') {
          await act(psychologist, call, 'accept');
        }
        if (stage === 'in_call') {
          await act(member, call, 'join');
        }
        await race(
          onSession(member, session, 'cancel', {}),
          act(member, call, 'hang-up'),
          act(psychologist, call, 'accept'),
          onSession(psychologist, session, 'end', NOTE),
          act(psychologist, call, 'hang-up'),
          act(member, call, 'join'),
          onSession(member, session, 'join'),
          phone.say(call.threadId, 'Hello'),
          psychologist.put('/api/me/duty', {onDuty: round % 2 === 0}),
          server.advance(RING_LIMIT_MS),
        );
        await race(onSession(member, session, 'cancel', {}));
        await race(onSession(psychologist, session, 'end', NOTE));
      }
    }
    assert.deepEqual(
      server.logged.filter((line) => JSON.parse(line).err),
      [],
    );
  },
);

test(
  'a member reaches care while an import holds their row',
  options,
  async (t) => {
    const {server, member, book} = await psychologySetUp(t);
    const nurse = await server.as('nurse');
    await server.context.db.transaction().execute(async (importing) => {
      await importing.updateTable('members').set({planName: 'New'}).execute();
      const call = await connectCall(member, nurse);
      assert.equal((await act(member, call, 'hang-up')).state, 'ended');
      assert.equal((await book({id: randomUUID()})).state, 'requested');
    });
  },
);
