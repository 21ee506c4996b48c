import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../../testing/standIn.js';
import {CATALOGUE_CHANGED} from './announce.js';

const LOSARTAN_BARCODE = '2000000000015';
const ADMIN = '/api/admin/medicines';
const SAVED = '/api/saved-medicines';
const NEW_MEDICINE = {
  name: 'Fluconazol',
  activeIngredient: 'Fluconazol',
  presentation: '150 MG CAP DURA CT BL AL X 2',
  maxPriceCents: 1005,
  discountPct: 90,
};

const search = async (person, q) =>
  (await person.get('/api/medicines', {q})).items;

const setUp = async (t) => {
  const server = await standInFor(t, {now: '2027-03-10T15:00:00Z'});
  const [member, admin] = [await server.as('member'), await server.as('admin')];
  const [losartan] = await search(member, LOSARTAN_BARCODE);
  const history = async (subjectId) =>
    (await admin.get('/api/admin/changes', {subject: 'medicine', subjectId}))
      .items;
  return {server, member, admin, losartan, history};
};

test('search and detail give the discounted price to anyone signed in', async (t) => {
  const {server, member, losartan} = await setUp(t);
  const detail = await member.get(`/api/medicines/${losartan.id}`);
  assert.deepEqual(
    [detail.maxPriceCents, detail.discountPct, detail.discountedPriceCents],
    [5000, 30, 3500],
  );
  assert.deepEqual(losartan, {...detail, nearMatch: false});
  await assert.rejects(search(member, ' l '), {fields: {q: 'query_too_short'}});
  await assert.rejects(search(server.anonymous, 'lo'), {code: 'not_signed_in'});
  await assert.rejects(member.get(`/api/medicines/${member.id}`), {
    code: 'not_found',
  });
});

test('cheaper equivalents keep to one release type, and leave out what is inactive', async (t) => {
  const {member, admin} = await setUp(t);
  const [brand] = await search(member, 'glicovera xr');
  const cheaper = () => member.get(`/api/medicines/${brand.id}/cheaper`);
  const {items} = await cheaper();
  assert.deepEqual(
    items.map((one) => one.discountedPriceCents),
    [881, 1120, 1232],
  );
  assert.ok(items.every((one) => one.presentation.includes('LIB PROL')));

  await admin.patch(`${ADMIN}/${items[0].id}`, {active: false});
  assert.deepEqual((await cheaper()).items, items.slice(1));

  const [inhaler] = await search(member, 'aerivent');
  assert.deepEqual(await member.get(`/api/medicines/${inhaler.id}/cheaper`), {
    items: [],
    comparable: false,
  });
});

test('each edit shows in the next search and in the history', async (t) => {
  const {member, admin, history} = await setUp(t);
  const {id} = await admin.post(ADMIN, NEW_MEDICINE);
  const edit = (edits) => admin.patch(`${ADMIN}/${id}`, edits);
  assert.equal((await search(member, 'fluco'))[0].discountedPriceCents, 101);

  await edit({discountPct: 0, name: 'Fluconazol'});
  assert.equal((await search(member, 'fluco'))[0].discountedPriceCents, 1005);
  await edit({name: 'Micovera'});
  assert.equal((await search(member, 'micovera'))[0].id, id);
  await edit({active: false});
  await edit({});
  assert.deepEqual(await search(member, 'micovera'), []);
  assert.equal((await admin.get(ADMIN, {status: 'inactive'})).items[0].id, id);

  const changes = await history(id);
  assert.deepEqual(
    changes.map(({details, action}) => details.fields ?? action),
    [
      {active: {from: true, to: false}},
      {name: {from: 'Fluconazol', to: 'Micovera'}},
      {discountPct: {from: 90, to: 0}},
      'created',
    ],
  );
  assert.equal(changes[0].staffName, admin.name);
});

test('a new price takes today as its date, and a new discount does not', async (t) => {
  const {admin, losartan} = await setUp(t);
  const dateAfter = async (edits) =>
    (await admin.patch(`${ADMIN}/${losartan.id}`, edits)).priceListDate;
  assert.equal(await dateAfter({discountPct: 10}), '2027-03-05');
  assert.equal(await dateAfter({maxPriceCents: 5100}), '2027-03-10');
});

test('bad values, duplicates and other roles are refused', async (t) => {
  const {server, admin, losartan} = await setUp(t);
  await assert.rejects(
    admin.post(ADMIN, {
      ...NEW_MEDICINE,
      discountPct: 91,
      maxPriceCents: 0,
      barcodes: ['12'],
    }),
    {
      fields: {
        barcodes: 'barcode_invalid',
        maxPriceCents: 'price_invalid',
        discountPct: 'discount_invalid',
      },
    },
  );
  await assert.rejects(
    admin.post(ADMIN, {...NEW_MEDICINE, ggrem: losartan.ggrem}),
    {code: 'ggrem_taken'},
  );
  await admin.post(ADMIN, NEW_MEDICINE);
  await assert.rejects(admin.post(ADMIN, NEW_MEDICINE), {
    code: 'medicine_exists',
  });
  const nurse = await server.as('nurse');
  await assert.rejects(
    nurse.patch(`${ADMIN}/${losartan.id}`, {discountPct: 90}),
    {code: 'forbidden'},
  );
});

test('a bulk discount changes exactly what was previewed', async (t) => {
  const {member, admin, losartan, history} = await setUp(t);
  const by = 'activeIngredient';
  const groups = await admin.get('/api/admin/discounts/groups', {
    by,
    q: 'POTASSICA',
  });
  assert.deepEqual(groups.items[0], {name: 'Losartana Potássica', count: 7});
  const discount = {by, names: [groups.items[0].name], discountPct: 40};
  const preview = () => admin.post('/api/admin/discounts/preview', discount);
  const apply = ({previewKey}) =>
    admin.post('/api/admin/discounts', {...discount, previewKey});

  const first = await preview();
  assert.deepEqual([first.total, first.lowered], [5, 2]);
  await admin.patch(`${ADMIN}/${losartan.id}`, {discountPct: 35});
  await assert.rejects(apply(first), {code: 'discount_preview_stale'});

  assert.deepEqual(await apply(await preview()), {updated: 5});
  assert.equal(
    (await search(member, LOSARTAN_BARCODE))[0].discountedPriceCents,
    3000,
  );
  assert.equal((await preview()).total, 0);
  const [{former, details}] = await history(losartan.id);
  assert.deepEqual([former, details], [35, {by, discountPct: 40, updated: 5}]);
});

test('My medicines follow current prices, and total only what is still sold', async (t) => {
  const {server, admin, losartan} = await setUp(t);
  const member = await server.as('member3');
  await member.put(`${SAVED}/${losartan.id}`, {});
  const saved = await member.put(`${SAVED}/${losartan.id}`, {});
  assert.deepEqual(
    [saved.items.length, saved.totalCents, saved.savingCents],
    [1, 3500, 1500],
  );

  await admin.patch(`${ADMIN}/${losartan.id}`, {discountPct: 50});
  assert.equal((await member.get(SAVED)).totalCents, 2500);
  await admin.patch(`${ADMIN}/${losartan.id}`, {active: false});
  const {items, totalCents} = await member.get(SAVED);
  assert.deepEqual([items[0].active, totalCents], [false, 0]);

  assert.deepEqual((await member.delete(`${SAVED}/${losartan.id}`)).items, []);
  await assert.rejects(admin.get(SAVED), {code: 'forbidden'});
});

test('an unconfirmed new login neither sees nor removes what an earlier one saved', async (t) => {
  const {server, member} = await setUp(t);
  const [{id}] = (await member.get(SAVED)).items;
  const nurse = await server.as('nurse');
  await nurse.post(`/api/members/${member.id}/revoke-login`);
  const {cpf, birthDate} = member;
  await server.anonymous.post('/api/auth/first-access', {
    cpf,
    birthDate,
    password: 'another long password',
  });
  const newcomer = await server.as(cpf);

  assert.deepEqual((await newcomer.delete(`${SAVED}/${id}`)).items, []);
  const rows = await server.context.db
    .selectFrom('savedMedicines')
    .where('medicineId', '=', id)
    .select('loginId')
    .execute();
  assert.deepEqual(rows, [{loginId: member.loginId}]);
});

test(
  'a change made through one server shows in the search of another',
  {skip: !process.env.TEST_DATABASE_URL},
  async (t) => {
    const {server, admin} = await setUp(t);
    const twin = await server.startTwin();
    const member = await server.as('member', twin.url);
    assert.deepEqual(await search(member, 'fluconazol'), []);
    const heard = new Promise((resolve) =>
      twin.context.bus.on(CATALOGUE_CHANGED, resolve),
    );
    await admin.post(ADMIN, NEW_MEDICINE);
    await heard;
    assert.equal((await search(member, 'fluconazol')).length, 1);
  },
);
