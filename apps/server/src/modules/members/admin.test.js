import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {memberAt} from '../../../testing/importFiles.js';
import {standInFor} from '../../../testing/standIn.js';

const MEMBERS = '/api/admin/members';

const open = async (t) => {
  const server = await standInFor(t);
  const admin = await server.as('admin');
  return {
    server,
    admin,
    edit: ({id}, changes) => admin.patch(`${MEMBERS}/${id}`, changes),
    namesFor: async (q, status) =>
      (await admin.get(MEMBERS, {q, status})).items.map(({name}) => name),
  };
};

test('a new member can be corrected, and then make a first access', async (t) => {
  const {server, admin, edit} = await open(t);
  const member = await admin.post(
    MEMBERS,
    memberAt(1, {cardNumber: 'ab 12-3'}),
  );
  assert.equal(member.cardNumber, 'AB123');
  await edit(member, {cpf: memberAt(2).cpf, birthDate: '02/03/1971'});
  await server.anonymous.post('/api/auth/first-access', {
    cpf: memberAt(2).cpf,
    birthDate: '1971-03-02',
    password: 'a long enough one',
  });

  const {items} = await admin.get('/api/admin/changes', {
    subject: 'member',
    subjectId: member.id,
  });
  assert.deepEqual(
    items.map(({action}) => action),
    ['edited', 'created'],
  );
});

test('duplicates and impossible values are refused', async (t) => {
  const {admin, edit} = await open(t);
  const member = await admin.post(MEMBERS, memberAt(1));
  await assert.rejects(admin.post(MEMBERS, memberAt(2, {cpf: member.cpf})), {
    code: 'cpf_taken',
  });
  await assert.rejects(
    admin.post(MEMBERS, memberAt(2, {cardNumber: member.cardNumber})),
    {code: 'card_number_taken'},
  );
  await assert.rejects(edit(member, {birthDate: '2999-01-01'}), {
    fields: {birthDate: 'birth_date_invalid'},
  });
  await assert.rejects(
    edit(member, {email: 'x', phone: '12', status: 'gone'}),
    {
      fields: {
        email: 'email_invalid',
        phone: 'phone_invalid',
        status: 'status_invalid',
      },
    },
  );
  await assert.rejects(edit({id: randomUUID()}, {name: 'A'}), {
    code: 'not_found',
  });
});

test('a change of status reaches the open app at once', async (t) => {
  const {server, edit} = await open(t);
  const member = await server.as('member');
  const phone = await member.connect();
  await edit(member, {status: 'suspended'});
  await phone.next('stale', ({what}) => what === 'me');
  await assert.rejects(phone.say(member.careThreadId, 'Hello'), {
    code: 'membership_inactive',
  });
});

test('no edit opens a record to an administrator', async (t) => {
  const {server, admin, edit} = await open(t);
  const nurse = await server.as('nurse');
  const withLogin = await server.as('member');
  const onlyPhoned = await admin.post(MEMBERS, memberAt(1));
  await nurse.post('/api/contacts', {
    id: randomUUID(),
    memberId: onlyPhoned.id,
    summary: 'Fever',
    guidance: '',
  });
  await nurse.post(`/api/members/${withLogin.id}/revoke-login`);

  const {revokedBy} = await server.context.db
    .selectFrom('logins')
    .select('revokedBy')
    .where('id', '=', withLogin.loginId)
    .executeTakeFirst();
  assert.equal(revokedBy, nurse.id);

  for (const member of [withLogin, onlyPhoned]) {
    await assert.rejects(edit(member, {cpf: memberAt(9).cpf}), {
      fields: {cpf: 'identity_locked'},
    });
    await assert.rejects(edit(member, {birthDate: '1970-01-01'}), {
      fields: {birthDate: 'identity_locked'},
    });
    await edit(member, {
      cpf: member.cpf,
      birthDate: member.birthDate,
      planName: 'Other',
    });
  }

  await edit(await server.as('member3'), {email: 'intruder@example.com'});
  await server.anonymous.post('/api/auth/forgot-password', {
    login: 'intruder@example.com',
  });
  assert.deepEqual(
    server.mail.filter(({to}) => to === 'intruder@example.com'),
    [],
  );
});

test('a deleted member cannot be edited back', async (t) => {
  const {server, admin, edit} = await open(t);
  const member = await admin.post(MEMBERS, memberAt(1, {status: 'ended'}));
  await server.context.db
    .updateTable('members')
    .set({erasedAt: new Date()})
    .where('id', '=', member.id)
    .execute();
  await assert.rejects(edit(member, {status: 'active'}), {
    code: 'member_erased',
  });
});

test('search finds a member by any name or identifier', async (t) => {
  const {admin, edit, namesFor} = await open(t);
  const name = "Zuleica D'Ávila Xavier";
  const member = await admin.post(
    MEMBERS,
    memberAt(1, {
      name,
      cpf: '01234567890',
      email: 'Zu@Example.com',
      phone: '(21) 97777-0002',
      cardNumber: 'AB123',
    }),
  );
  await admin.post(
    MEMBERS,
    memberAt(2, {name: 'Xavier Zuleica', status: 'ended'}),
  );

  for (const q of [
    'ÁVILA',
    'xav avi',
    "zuleica d'av",
    '012.345.678-90',
    '1234567890',
    'ab-123',
    '+55 21 977770002',
    'ZU@example.com',
  ]) {
    assert.deepEqual(await namesFor(q), [name], q);
  }
  assert.deepEqual(await namesFor('xavier'), ['Xavier Zuleica', name]);
  assert.deepEqual(await namesFor('xavier', 'active'), [name]);
  for (const q of ['vila', '%', '(*', 'zuleica prado', '李']) {
    assert.deepEqual(await namesFor(q), [], q);
  }

  await edit(member, {name: 'Zuleica Quintana'});
  assert.deepEqual(
    [await namesFor('avila'), await namesFor('quint')],
    [[], ['Zuleica Quintana']],
  );
});

test('the list is paged, and a search says when there is more', async (t) => {
  const {server, admin} = await open(t);
  const rows = Array.from({length: 30}, (_, index) =>
    memberAt(index, {status: 'ended'}),
  );
  await server.context.db.insertInto('members').values(rows).execute();
  const pages = await Promise.all(
    [0, 25].map((offset) => admin.get(MEMBERS, {status: 'ended', offset})),
  );
  assert.equal(pages[0].total, 30);
  assert.equal(
    new Set(pages.flatMap(({items}) => items.map(({id}) => id))).size,
    30,
  );
  const {items, more} = await admin.get(MEMBERS, {q: 'ficticia'});
  assert.deepEqual([items.length, more], [25, true]);
});
