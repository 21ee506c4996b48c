import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {NOTE, act, connectCall, recordOf} from '../../../testing/calls.js';
import {personWith} from '../../../testing/person.js';
import {standInFor} from '../../../testing/standIn.js';

const VACCINE = {kind: 'vaccine', name: 'Hepatitis B', date: '03/02/2020'};

test('a new login sees only what it started, until a professional confirms its photo ID', async (t) => {
  const server = await standInFor(t);
  const [old, nurse] = [await server.as('member'), await server.as('nurse')];
  const whole = await recordOf(old);
  const [document] = (await old.get('/api/documents')).items;
  await nurse.post(`/api/members/${old.id}/revoke-login`);
  const {token} = await server.anonymous.post('/api/auth/first-access', {
    cpf: old.cpf,
    birthDate: old.birthDate,
    password: 'a whole new login',
  });
  const claimant = await personWith(server.url, token);

  assert.deepEqual(await recordOf(claimant), {
    contacts: [],
    entries: [],
    limited: true,
  });
  for (const url of [
    `/api/threads/${old.careThreadId}/messages`,
    document.fileUri,
  ]) {
    await assert.rejects(claimant.get(url), {code: 'not_found'});
  }
  const {exportedAt, profile, card, ...exported} =
    await claimant.get('/api/me/export');
  assert.doesNotMatch(JSON.stringify(exported), /"(id|savedAt)"/);

  const call = await claimant.post('/api/calls', {kind: 'care'});
  await act(nurse, call, 'accept');
  await assert.rejects(act(nurse, call, 'confirm-identity'), {
    code: 'identity_needs_video',
  });
  await connectCall(claimant, nurse, call);
  await act(nurse, call, 'confirm-identity');
  assert.deepEqual(await recordOf(claimant), whole);
  const everything = await claimant.get('/api/me/export');
  assert.deepEqual(
    [everything.chats[0].messages.length, everything.documents.length],
    [5, 1],
  );
});

test('ASVS 16.3.2: staff reads and refusals are logged without content, and the member sees who read', async (t) => {
  const server = await standInFor(t);
  const [member, doctor, psychologist] = await Promise.all(
    ['member4', 'doctor', 'psychologist2'].map((who) => server.as(who)),
  );
  await recordOf(doctor, member);
  await recordOf(doctor, member);
  await doctor.get(`/api/members/${member.id}/documents`);
  await assert.rejects(
    psychologist.get(`/api/threads/${member.careThreadId}/messages`),
    {code: 'not_found'},
  );

  const {items} = await member.get(`/api/members/${member.id}/record-reads`);
  assert.deepEqual(
    new Set(items.map(({reader, subject}) => `${reader.name} ${subject}`)),
    new Set([`${doctor.name} documents`, `${doctor.name} record`]),
  );
  const rows = await server.context.db
    .selectFrom('recordReads')
    .selectAll()
    .where('memberId', '=', member.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(
    rows.map(({allowed, address}) => [allowed, address]),
    [true, true, true, false].map((allowed) => [allowed, '127.0.0.1']),
  );
});

test('an entry is changed only by its author, and its earlier wording is kept', async (t) => {
  const server = await standInFor(t);
  const [member, nurse] = [
    await server.as('member4'),
    await server.as('nurse'),
  ];
  const entries = `/api/members/${member.id}/entries`;
  const id = randomUUID();
  await member.post(entries, {id, ...VACCINE});
  await member.post(entries, {id, ...VACCINE});
  const exam = await nurse.post(entries, {
    kind: 'exam',
    name: 'Glucose',
    date: '2024-01-05',
  });
  await member.put(`/api/entries/${id}`, {...VACCINE, name: 'Hepatitis A'});
  assert.deepEqual(
    (await recordOf(nurse, member)).entries.map(({name, source, date}) => [
      name,
      source,
      date,
    ]),
    [
      ['Glucose', 'staff', '2024-01-05'],
      ['Hepatitis A', 'self', '2020-02-03'],
    ],
  );

  await assert.rejects(nurse.put(`/api/entries/${id}`, VACCINE), {
    code: 'entry_not_yours',
  });
  await assert.rejects(member.delete(`/api/entries/${exam.id}`), {
    code: 'entry_not_yours',
  });
  await assert.rejects(member.post(entries, {...VACCINE, kind: 'medicine'}), {
    code: 'entry_kind_staff_only',
  });
  await assert.rejects(member.post(entries, {...VACCINE, date: '2999-01-01'}), {
    code: 'date_in_future',
  });
  await member.delete(`/api/entries/${id}`);
  assert.equal((await recordOf(member)).entries.length, 1);
  const kept = await server.context.db
    .selectFrom('recordEntries')
    .select('name')
    .where('authorId', '=', member.id)
    .orderBy('name')
    .execute();
  assert.deepEqual(
    kept.map(({name}) => name),
    ['Hepatitis A', 'Hepatitis B'],
  );
});

test('carrying out a deletion erases the login and documents, and seals the record', async (t) => {
  const server = await standInFor(t);
  const [member, nurse, admin] = await Promise.all(
    ['member', 'nurse', 'admin'].map((who) => server.as(who)),
  );
  const {db, files} = server.context;
  const {fileId} = await db
    .selectFrom('documents')
    .select('fileId')
    .executeTakeFirst();
  const requests = async () =>
    (await admin.get('/api/deletion-requests')).items.filter(
      ({memberId}) => memberId === member.id,
    );
  await admin.patch(`/api/admin/members/${member.id}`, {phone: '21977770002'});
  await member.post('/api/me/deletion-request');
  await member.delete('/api/me/deletion-request');
  assert.deepEqual(await requests(), []);
  await member.post('/api/me/deletion-request');
  await admin.post(
    `/api/deletion-requests/${(await requests())[0].id}/carry-out`,
  );
  await server.advance(60_000);

  await assert.rejects(member.get('/api/me'), {code: 'not_signed_in'});
  await assert.rejects(files.read(fileId), {code: 'ENOENT'});
  const history = await admin.get('/api/admin/changes', {subject: 'member'});
  assert.deepEqual(history.items[0].details.fields, {
    phone: {from: null, to: null},
  });
  await assert.rejects(recordOf(nurse, member), {code: 'record_sealed'});
  await assert.rejects(
    nurse.post('/api/contacts', {
      id: randomUUID(),
      memberId: member.id,
      ...NOTE,
    }),
    {code: 'record_sealed'},
  );
  await assert.rejects(
    server.anonymous.post('/api/auth/first-access', {
      ...member,
      password: 'a whole new login',
    }),
    {code: 'no_active_membership'},
  );
  assert.equal(
    (
      await db
        .selectFrom('contacts')
        .select('id')
        .where('memberId', '=', member.id)
        .execute()
    ).length,
    4,
  );
});

test('a form corrected after a lost answer loses nothing typed', async (t) => {
  const server = await standInFor(t);
  const [member, nurse] = [
    await server.as('member2'),
    await server.as('nurse'),
  ];
  const id = randomUUID();
  const call = {id, memberId: member.id, ...NOTE};
  await nurse.post('/api/contacts', call);
  await assert.rejects(
    nurse.post('/api/contacts', {...call, guidance: 'Go to hospital'}),
    {code: 'summary_signed'},
  );

  for (const name of ['First', 'Corrected']) {
    await member.post(`/api/members/${member.id}/entries`, {
      id,
      ...VACCINE,
      name,
    });
    await member.upload(
      '/api/documents',
      {id, kind: 'prescription', title: name, issuedOn: '2026-01-01'},
      new Blob(['%PDF-1.4\n']),
    );
  }
  const {record, documents} = await member.get('/api/me/export');
  assert.deepEqual(
    [...record.entries, ...documents].map(({name, title}) => name ?? title),
    ['Corrected', 'Corrected'],
  );
});
