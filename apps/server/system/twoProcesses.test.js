import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import sharp from 'sharp';
import {act, connectCall} from '../testing/calls.js';
import {personWith} from '../testing/person.js';
import {installationFor} from '../testing/processes.js';

const PATIENTLY = {timeout: 20_000};

test('a member and staff on different processes', async (t) => {
  const installation = await installationFor(t);
  const [east, west] = await Promise.all([
    installation.serve(),
    installation.serve(),
  ]);
  const [member, behind] = await Promise.all(
    (await installation.addMembers(2)).map(({token}) =>
      personWith(east.url, token),
    ),
  );
  const [nurse, admin] = await Promise.all(
    ['nurse', 'admin'].map(async (role) =>
      personWith(west.url, (await installation.addStaff(role)).token),
    ),
  );
  const [phone, phoneBehind, desk] = await Promise.all(
    [member, behind, nurse].map((person) => person.connect()),
  );
  const threadId = member.careThreadId;

  await t.test('chat, typing and photos', async () => {
    await phone.say(threadId, 'Hello');
    await desk.next('stale', ({what}) => what === 'queue');
    await nurse.post(`/api/threads/${threadId}/claim`);
    await phone.ask('typing', {threadId});
    assert.equal((await desk.next('typing')).senderId, member.id);
    const longerThanOneNotify = '🙂 é'.repeat(1000);
    await desk.say(threadId, longerThanOneNotify);
    assert.equal((await phone.next('message.new')).text, longerThanOneNotify);

    const photo = await sharp({
      create: {width: 8, height: 8, channels: 3, background: 'red'},
    })
      .png()
      .toBuffer();
    const {imageId} = await member.upload(
      `/api/threads/${threadId}/images`,
      {},
      new Blob([photo]),
    );
    await phone.ask('message.send', {id: randomUUID(), threadId, imageId});
    const bytes = await nurse.get(
      (await desk.next('message.new')).imageUrl,
      {},
      {responseType: 'arraybuffer'},
    );
    assert.equal((await sharp(bytes).metadata()).width, 8);
  });

  await t.test('queue positions and signalling', async () => {
    const call = await member.post('/api/calls', {kind: 'care'});
    await behind.post('/api/calls', {kind: 'care'});
    await connectCall(member, nurse, call);
    await phoneBehind.next('call.position', ({queuePos}) => queuePos === 1);
    const signal = {sdp: 'a=candidate\r\n'.repeat(2000)};
    await desk.ask('call.signal', {callId: call.id, signal});
    assert.deepEqual((await phone.next('call.signal')).signal, signal);
    await act(nurse, call, 'hang-up');
    await phone.next('call.changed', ({state}) => state === 'ended');
  });

  await t.test('catalogue changes', async () => {
    const search = async () =>
      (await member.get('/api/medicines', {q: 'novamed'})).items.map(
        (item) => item.discountedPriceCents,
      );
    assert.deepEqual(await search(), []);
    await admin.post('/api/admin/medicines', {
      name: 'Novamed',
      activeIngredient: 'Fictícia',
      presentation: '10 MG',
      maxPriceCents: 5000,
      discountPct: 30,
    });
    await t.waitFor(
      async () => assert.deepEqual(await search(), [3500]),
      PATIENTLY,
    );
  });

  await t.test('rate limits', async () => {
    const guess = (by) =>
      by
        .post('/api/auth/sign-in', {login: '52998224725', password: 'a guess'})
        .catch(({code}) => code);
    for (let round = 0; round < 5; round++) {
      assert.deepEqual(
        [await guess(member), await guess(nurse)],
        ['wrong_credentials', 'wrong_credentials'],
      );
    }
    assert.equal(await guess(member), 'too_many_attempts');
  });

  await t.test('suspension and revocation', async () => {
    await admin.patch(`/api/admin/members/${behind.id}`, {status: 'suspended'});
    await phoneBehind.next('stale', ({what}) => what === 'me');
    await assert.rejects(phoneBehind.say(behind.careThreadId, 'Hello'), {
      code: 'membership_inactive',
    });
    await nurse.post(`/api/members/${member.id}/revoke-login`);
    assert.equal(await phone.closed, 4401);
    await assert.rejects(member.get('/api/me'), {code: 'not_signed_in'});
  });
});
