import assert from 'node:assert/strict';
import {test} from 'node:test';
import {cpfAt} from '../../testing/importFiles.js';
import {telehealth} from '../../testing/processes.js';
import {standInFor} from '../../testing/standIn.js';

test(
  'the operator corrects a locked CPF and birth date, and the history says so',
  {skip: !process.env.TEST_DATABASE_URL && 'PGlite serves one process'},
  async (t) => {
    const server = await standInFor(t);
    const [member, admin] = [
      await server.as('member'),
      await server.as('admin'),
    ];
    const {databaseUrl, dataDir} = server.context.settings;
    const correct = (...args) =>
      telehealth(['member', 'correct', ...args], {
        DATABASE_URL: databaseUrl,
        DATA_DIR: dataDir,
      });
    const phone = await member.connect();

    await correct(member.cpf, '--cpf', cpfAt(1), '--birth-date', '02/03/1951');
    await phone.next('stale', ({what}) => what === 'me');
    const {items} = await admin.get('/api/admin/changes', {subject: 'member'});
    assert.equal(items[0].staffName, null);
    assert.deepEqual(items[0].details.fields, {
      cpf: {from: member.cpf, to: cpfAt(1)},
      birthDate: {from: member.birthDate, to: '1951-03-02'},
    });
    assert.equal((await member.get('/api/me')).birthDate, '1951-03-02');
    await assert.rejects(correct(member.cpf, '--cpf', cpfAt(2)), {
      stderr: 'No member has the CPF 529.982.247-25.\n',
    });
  },
);
