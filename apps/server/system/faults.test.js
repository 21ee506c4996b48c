import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {createApi} from '@telehealth/client/api';
import {createChat} from '@telehealth/client/chat';
import {createOutbox} from '@telehealth/client/outbox';
import {createSocket, socketUrl} from '@telehealth/client/socket';
import * as fc from 'fast-check';
import {freePort, startPostgres} from '../../../scripts/postgres.js';
import {startFaultyProxy} from '../testing/faultyProxy.js';
import {createInstallation} from '../testing/processes.js';

// FAULTS=long sends 10,000 messages; SEED picks another run of faults.
const ROUNDS = process.env.FAULTS === 'long' ? 20 : 2;
const SEED = Number(process.env.SEED ?? 1);
const PAIRS = 10;
const MESSAGES_A_TURN = 25;
const FAULTS_A_ROUND = 15;
const PATIENTLY = {timeout: 180_000, interval: 100};

// The real client, as the phone and the console assemble it.
const startClient = (t, baseUrl, token, threadId) => {
  const api = createApi({baseUrl, getToken: () => token});
  const socket = createSocket({url: socketUrl(baseUrl), getToken: () => token});
  const outbox = createOutbox({api, socket, newId: randomUUID});
  const chat = createChat({api, socket, outbox, threadId});
  socket.start();
  const stops = [outbox.start(), chat.start(), socket.stop];
  t.after(() => stops.forEach((stop) => stop()));
  return {
    api,
    chat,
    texts: () => chat.getState().messages.map(({text}) => text),
  };
};

const converse = async (t, member, nurse) => {
  const path = `/api/threads/${member.chat.threadId}`;
  const said = [];
  const speak = async (speaker) => {
    for (let count = 0; count < MESSAGES_A_TURN; count++) {
      speaker.chat.send({text: said[said.push(`Message ${said.length}`) - 1]});
      await sleep(60);
    }
  };
  const bothHaveEverything = () =>
    t.waitFor(
      () => assert.deepEqual([member.texts(), nurse.texts()], [said, said]),
      PATIENTLY,
    );
  const persist = (action, body) =>
    t.waitFor(
      () =>
        nurse.api.post(`${path}/${action}`, body).catch((problem) => {
          // The first try may have closed it, and lost only its answer.
          if (action !== 'close' || problem.code !== 'chat_closed') {
            throw problem;
          }
        }),
      PATIENTLY,
    );

  for (let round = 0; round < ROUNDS; round++) {
    await Promise.all([speak(member), persist('claim')]);
    await bothHaveEverything();
    await speak(nurse);
    await bothHaveEverything();
    await persist('close', {summary: `Round ${round}`, lastSeq: said.length});
  }
  return said;
};

test('through drops, stalls, half-open links, kills and a database restart, every message arrives once and in order', async (t) => {
  const postgres = await startPostgres();
  const installation = await createInstallation(postgres.url);
  const ports = [await freePort(), await freePort()];
  const servers = await Promise.all(
    ports.map((PORT) => installation.serve({PORT})),
  );
  const proxies = await Promise.all(ports.map(startFaultyProxy));
  const conversations = [];
  for (const {token, threadId} of await installation.addMembers(PAIRS)) {
    const {token: nurseToken} = await installation.addStaff('nurse');
    conversations.push([
      startClient(t, proxies[0].url, token, threadId),
      startClient(t, proxies[1].url, nurseToken, threadId),
    ]);
  }
  t.after(async () => {
    proxies.forEach((proxy) => proxy.stop());
    await installation.stop();
    await postgres.stop();
  });
  await t.waitFor(
    () =>
      assert.ok(conversations.flat().every(({chat}) => chat.getState().loaded)),
    PATIENTLY,
  );

  const harm = async () => {
    const picks = await fc.sample(fc.noBias(fc.nat()), {
      seed: SEED,
      numRuns: ROUNDS * FAULTS_A_ROUND,
    });
    for (const [step, pick] of picks.entries()) {
      const side = pick % 2;
      await sleep(pick % (ROUNDS > 2 ? 2500 : 300));
      if (step % FAULTS_A_ROUND === 7) {
        await servers[side].stop('SIGKILL');
        servers[side] = await installation.serve({PORT: ports[side]});
      } else if (step % (4 * FAULTS_A_ROUND) === 14) {
        await postgres.restart();
      } else {
        proxies[side].harm(
          ['drop', 'stall', 'halfOpen'][step % 3],
          Math.floor(pick / 2),
        );
      }
    }
  };
  const [, ...transcripts] = await Promise.all([
    harm(),
    ...conversations.map((pair) => converse(t, ...pair)),
  ]);

  const {db} = installation.context;
  for (const [index, [{chat}]] of conversations.entries()) {
    const stored = await db
      .selectFrom('messages')
      .select('text')
      .where('threadId', '=', chat.threadId)
      .orderBy('seq')
      .execute();
    assert.deepEqual(
      stored.map(({text}) => text),
      transcripts[index],
    );
    const contacts = await db
      .selectFrom('contacts')
      .select('summary')
      .where('memberId', '=', chat.getState().thread.memberId)
      .orderBy('endedAt')
      .execute();
    assert.deepEqual(
      contacts.map(({summary}) => summary),
      Array.from({length: ROUNDS}, (_, round) => `Round ${round}`),
    );
  }
  assert.equal(transcripts.flat().length, ROUNDS * PAIRS * 2 * MESSAGES_A_TURN);
});
