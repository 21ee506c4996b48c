import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {createApi} from '@telehealth/client/api';
import {DAY} from '@telehealth/rules/dates';
import {standInFor} from '../../../testing/standIn.js';
import {DEMO_COUNTER_KEY} from '../../demo/pharmacies.js';
import {LOOK_UPS_ALLOWED} from './cards.js';

const SALES = '/api/counter/sales';
const CARDS = {
  member: '7000123456780006',
  suspended: '7000123456780003',
  unconfirmed: '7000123456780004',
};

// A Rio pharmacy's new key, a medicine at R$ 10,05 less 90%, and a member with no purchases.
const openShop = async (t) => {
  const server = await standInFor(t);
  const {db} = server.context;
  const admin = await server.as('admin');
  const [pharmacy] = (await admin.get('/api/admin/pharmacies', {q: 'maresia'}))
    .items;
  const address = `/api/admin/pharmacies/${pharmacy.id}`;
  const key = await admin.post(`${address}/keys`, {label: 'Caixa'});
  const counterWith = (token) =>
    createApi({baseUrl: server.url, getToken: () => token});
  const counter = counterWith(key.key);
  const {id: medicineId} = await db
    .insertInto('medicines')
    .values({
      name: 'Exemplol',
      activeIngredient: 'exemplina',
      presentation: '1 MG',
      maxPriceCents: 1005,
      discountPct: 90,
      priceListDate: '2027-01-01',
    })
    .returning('id')
    .executeTakeFirst();
  return {
    server,
    admin,
    address,
    key,
    counter,
    otherCounter: counterWith(DEMO_COUNTER_KEY),
    member: await server.as('member4'),
    check: (cardNumber) =>
      counter.post('/api/counter/card-checks', {cardNumber}),
    sale: (cardNumber = CARDS.member) => ({
      id: randomUUID(),
      cardNumber,
      items: [{medicineId, quantity: 2, discountedPriceCents: 101}],
    }),
    editMedicine: (changes) =>
      db
        .updateTable('medicines')
        .set(changes)
        .where('id', '=', medicineId)
        .execute(),
  };
};

test('a card check gives the standing and the name, and only a valid card buys', async (t) => {
  const {server, counter, check, sale} = await openShop(t);
  const {cardValidUntil, ...answer} = await check(' 7000 1234 5678 0006 ');
  assert.deepEqual(answer, {
    standing: 'valid',
    name: 'Beatriz Araújo Campos',
    cardNumber: CARDS.member,
  });
  await assert.rejects(check('123'), {code: 'card_unknown'});
  assert.equal((await check(CARDS.suspended)).standing, 'inactive');
  await assert.rejects(counter.post(SALES, sale(CARDS.suspended)), {
    message: 'Membership inactive',
  });

  await server.travelTo(`${cardValidUntil}T23:59:00-03:00`);
  assert.equal((await check(CARDS.member)).standing, 'valid');
  await server.advance(61_000);
  assert.equal((await check(CARDS.member)).standing, 'expired');
  await assert.rejects(counter.post(SALES, sale()), {code: 'card_expired'});
});

test('a sale is recorded once however often it is sent, and keeps its price', async (t) => {
  const {server, counter, member, sale, editMedicine} = await openShop(t);
  const socket = await member.connect();
  const sent = sale();
  const answers = await Promise.all(
    Array.from({length: 10}, () => counter.post(SALES, sent)),
  );
  await socket.next('stale', ({what}) => what === 'purchases');
  await editMedicine({maxPriceCents: 9999, name: 'Outro'});
  await server.setStatus(member, 'suspended');
  answers.push(await counter.post(SALES, sent));
  answers.forEach((answer) => assert.deepEqual(answer, answers[0]));

  const {items, totalSavedCents} = await member.get('/api/purchases');
  assert.deepEqual(
    [
      items.length,
      items[0].totalCents,
      items[0].items[0].name,
      totalSavedCents,
    ],
    [1, 202, 'Exemplol', 1808],
  );
});

test('a sale at a stale price, or of a withdrawn medicine, records nothing', async (t) => {
  const {counter, sale, editMedicine} = await openShop(t);
  await editMedicine({discountPct: 10});
  await assert.rejects(counter.post(SALES, sale()), {
    code: 'sale_price_changed',
  });
  await editMedicine({discountPct: 90, active: false});
  await assert.rejects(counter.post(SALES, sale()), {
    code: 'sale_item_withdrawn',
  });
  assert.deepEqual((await counter.get(SALES)).items, []);
});

test('only its pharmacy reverses a sale, for 30 days, and the saving goes with it', async (t) => {
  const {server, counter, otherCounter, member, sale} = await openShop(t);
  const [first, second] = [sale(), sale()];
  await counter.post(SALES, first);
  await counter.post(SALES, second);
  await assert.rejects(otherCounter.post(SALES, first), {code: 'not_found'});
  await assert.rejects(otherCounter.post(`${SALES}/${first.id}/reverse`), {
    code: 'not_found',
  });

  const reversed = await counter.post(`${SALES}/${first.id}/reverse`);
  assert.deepEqual(
    await counter.post(`${SALES}/${first.id}/reverse`),
    reversed,
  );
  assert.deepEqual(await counter.post(SALES, first), reversed);
  assert.equal((await member.get('/api/purchases')).totalSavedCents, 1808);

  await server.advance(31 * DAY);
  await assert.rejects(counter.post(`${SALES}/${second.id}/reverse`), {
    code: 'sale_too_old',
  });
});

test('an unconfirmed login gets the discount, and nobody else learns who bought what', async (t) => {
  const {server, admin, counter, sale} = await openShop(t);
  const buyer = await server.as('member2');
  assert.equal(
    (await counter.post(SALES, sale(CARDS.unconfirmed))).savedCents,
    1808,
  );
  assert.deepEqual(await buyer.get('/api/purchases'), {
    items: [],
    nextOffset: null,
    totalSavedCents: null,
    limited: true,
  });
  await assert.rejects(admin.get('/api/purchases'), {code: 'forbidden'});
  await assert.rejects(counter.get(`/api/members/${buyer.id}/record`), {
    code: 'forbidden',
  });
  const [listed] = (await counter.get(SALES)).items;
  assert.deepEqual(Object.keys(listed), [
    'id',
    'soldAt',
    'reversedAt',
    'items',
    'totalCents',
    'savedCents',
  ]);
});

test('look-ups are limited for each key, wrong numbers and sales included', async (t) => {
  const {server, counter, otherCounter, check, sale} = await openShop(t);
  for (let count = 0; count < LOOK_UPS_ALLOWED.max; count++) {
    await assert.rejects(check(String(count)), {code: 'card_unknown'});
  }
  await assert.rejects(check(CARDS.member), {code: 'too_many_attempts'});
  await assert.rejects(counter.post(SALES, sale()), {
    code: 'too_many_attempts',
  });
  await otherCounter.post('/api/counter/card-checks', {
    cardNumber: CARDS.member,
  });
  await server.advance(LOOK_UPS_ALLOWED.windowMs);
  assert.equal((await check(CARDS.member)).standing, 'valid');
});

test('losing accreditation stops sales, and revoking a key stops everything, at once', async (t) => {
  const {admin, address, key, counter, check, sale} = await openShop(t);
  const {id} = await counter.post(SALES, sale());
  await admin.put(`${address}/accreditation`, {accredited: false});
  await assert.rejects(check(CARDS.member), {code: 'pharmacy_not_accredited'});
  await assert.rejects(counter.post(SALES, sale()), {
    code: 'pharmacy_not_accredited',
  });
  assert.ok((await counter.post(`${SALES}/${id}/reverse`)).reversedAt);

  await admin.delete(`${address}/keys/${key.id}`);
  await assert.rejects(counter.get(SALES), {code: 'not_signed_in'});
  const {items} = await admin.get(`${address}/keys`);
  assert.ok(items[0].revokedAt);
  assert.ok(!JSON.stringify(items).includes(key.key));
});
