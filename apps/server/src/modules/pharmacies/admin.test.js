import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';

const LIST = '/api/admin/pharmacies';
const NEW = {
  name: 'Farmácia Açaí',
  address: 'Rua B, 2',
  city: 'Belém',
  state: 'PA',
  cnpj: '11.222.333/0001-81',
};

test('an administrator adds, finds, edits and withdraws a pharmacy, on record', async (t) => {
  const server = await standInFor(t);
  const [admin, member] = [await server.as('admin'), await server.as('member')];
  const inBelem = async () =>
    (await member.get('/api/pharmacies', {q: 'belem'})).total;

  const {id, timeZone} = await admin.post(LIST, NEW);
  assert.equal(timeZone, 'America/Belem');
  assert.equal(await inBelem(), 1);
  await assert.rejects(admin.post(LIST, {...NEW, name: 'Outra'}), {
    code: 'pharmacy_exists',
  });
  for (const q of ['acai BELÉM', NEW.cnpj]) {
    assert.deepEqual(
      (await admin.get(LIST, {q})).items.map((item) => item.id),
      [id],
    );
  }

  await admin.put(`${LIST}/${id}`, NEW);
  await admin.put(`${LIST}/${id}`, {...NEW, openingHours: '24/7'});
  await admin.put(`${LIST}/${id}/accreditation`, {accredited: false});
  assert.equal(await inBelem(), 0);
  assert.equal((await admin.get(LIST, {only: 'notAccredited'})).total, 2);

  const {items} = await admin.get('/api/admin/changes', {
    subject: 'pharmacy',
    subjectId: id,
  });
  assert.deepEqual(
    items.map(({staffName, action, details}) => [
      staffName,
      action,
      details.fields,
    ]),
    [
      [admin.name, 'edited', {accredited: {from: true, to: false}}],
      [admin.name, 'edited', {openingHours: {from: '', to: '24/7'}}],
      [admin.name, 'created', undefined],
    ],
  );
});
