import assert from 'node:assert/strict';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {HOUR, DAY, MINUTE} from '@telehealth/rules/dates';
import {
  applyAs,
  csvOf,
  memberAt,
  outcomeOf,
  previewAs,
} from '../../../testing/importFiles.js';
import {standInFor} from '../../../testing/standIn.js';
import {EXCEL_CSV, PLAIN_CSV, exportCsv} from './export.js';
import {startImport} from './service.js';

const open = async (t) => {
  const server = await standInFor(t);
  const {context} = server;
  return {
    server,
    db: context.db,
    admin: await server.as('admin'),
    load: async (kind, content, request) => {
      const {result, problem} = await startImport(context, {
        kind,
        bytes: Buffer.from(content),
        filename: 'a.csv',
        apply: true,
        ...request,
      }).finished;
      return {...result, problem: problem?.code};
    },
    find: (table, where) =>
      context.db
        .selectFrom(table)
        .selectAll()
        .where((eb) => eb.and(where))
        .executeTakeFirst(),
    exported: (kind, style = PLAIN_CSV) =>
      text(exportCsv(context, kind, style)),
  };
};

const counts = ({created, updated, unchanged, skipped, errorCount}) => [
  created,
  updated,
  unchanged,
  skipped,
  errorCount,
];
const many = (count, changes) =>
  Array.from({length: count}, (_, index) => memberAt(index, changes));
const priceList = (price) =>
  `GGREM;Produto;Substância;Apresentação;PMC\n500000000000001;Testol;Testina;1 MG COM X 30;${price}`;

test('an import is all or nothing, and a second one changes nothing', async (t) => {
  const {load, exported, find} = await open(t);
  const before = await exported('members');
  const file = csvOf([...many(1200), memberAt(1200, {cpf: '1'})]);

  assert.deepEqual(
    counts(await load('members', file, {apply: false})),
    [1200, 0, 0, 0, 1],
  );
  assert.equal((await load('members', file)).problem, 'import_bad_rows');
  assert.equal(await exported('members'), before);

  assert.deepEqual(
    counts(await load('members', file, {skipBadRows: true})),
    [1200, 0, 0, 0, 1],
  );
  assert.deepEqual(
    counts(await load('members', file, {skipBadRows: true})),
    [0, 0, 1200, 0, 1],
  );
  assert.deepEqual(
    (await find('changes', {subject: 'member', action: 'imported'})).details,
    {created: 1200, updated: 0},
  );
});

test('two imports at once create each row once', async (t) => {
  const {load} = await open(t);
  const results = await Promise.all(
    [1, 2].map(() => load('members', csvOf(many(700)))),
  );
  assert.deepEqual(results.map(({created}) => created).sort(), [0, 700]);
});

test('new prices keep the discount and reach the search', async (t) => {
  const {server, load, find} = await open(t);
  await load('medicines', priceList('50,00'), {
    options: {discountPct: 30, listDate: '2026-01-08'},
  });
  await server.advance(DAY);
  assert.equal((await load('medicines', priceList('50,00'))).unchanged, 1);
  assert.equal((await load('medicines', priceList('0,00'))).skipped, 1);
  assert.equal(
    (await find('medicines', {name: 'Testol'})).priceListDate,
    '2026-01-08',
  );

  const {updates} = await load('medicines', priceList('60,00'), {
    options: {discountPct: 5},
  });
  assert.deepEqual(Object.keys(updates[0].changes).sort(), [
    'maxPriceCents',
    'priceListDate',
  ]);
  const {items} = await (
    await server.as('member')
  ).get('/api/medicines', {q: 'testol'});
  assert.equal(items[0].discountedPriceCents, 4200);
});

test('a pharmacy keeps what the file does not give', async (t) => {
  const {load, find} = await open(t);
  await load(
    'pharmacies',
    'CNPJ;Nome;Endereço;Cidade;CEP;Latitude;Longitude;Credenciada\n4521258000780;Boa;Rua A;Manaus;69005-000;-3,13;-60,02;não',
  );
  await load(
    'pharmacies',
    'cnpj,name,address,city,lat,lng\n04.521.258/0007-80,Boa Saúde,"  Rua  A ",Manaus,,',
  );
  const {name, address, lat, state, timeZone, accredited} = await find(
    'pharmacies',
    {cnpj: '04521258000780'},
  );
  assert.deepEqual(
    [name, address, lat, state, timeZone, accredited],
    ['Boa Saúde', 'Rua A', -3.13, 'AM', 'America/Manaus', false],
  );
});

test('exports hold no formulas, and read back unchanged', async (t) => {
  const {load, exported} = await open(t);
  await load(
    'members',
    csvOf([
      memberAt(1, {
        name: '=1+1',
        planName: "'@Plan",
        phone: '+55 11 98888-0001',
      }),
    ]),
  );
  await load(
    'medicines',
    'name,activeIngredient,presentation,maxPriceCents,EAN 1,EAN 2\n@Úm,-b,"a;""b""",100,12345678,87654321',
  );
  await load(
    'pharmacies',
    'name,address,city,lat,lng\n+Vida,Rua B,Belém,-1.45,-48.5',
  );
  for (const kind of ['members', 'medicines', 'pharmacies']) {
    for (const style of [PLAIN_CSV, EXCEL_CSV]) {
      const file = await exported(kind, style);
      assert.doesNotMatch(
        file,
        new RegExp(`(^|${style.delimiter})"?([=+@]|-\\D)`, 'm'),
      );
      const rows = file.trim().split('\n').length - 1;
      assert.deepEqual(counts(await load(kind, file)), [0, 0, rows, 0, 0]);
    }
  }
});

test('a status file reaches an open app and leaves everyone else alone', async (t) => {
  const {server, load, find} = await open(t);
  const member = await server.as('member');
  const phone = await member.connect();
  const {errors, updated} = await load(
    'members',
    `CPF;Situação\n529.982.247-25;Suspenso\n${memberAt(1).cpf};Ativo`,
    {skipBadRows: true},
  );
  assert.deepEqual([updated, errors[0].code], [1, 'row_needs_columns']);
  await phone.next('stale', ({what}) => what === 'me');
  assert.equal((await member.get('/api/card')).status, 'suspended');
  assert.equal((await find('members', {cpf: '11144477735'})).status, 'active');
});

test('an import cannot undo a deletion, change a known birth date or move a card', async (t) => {
  const {load, db, find} = await open(t);
  await load(
    'members',
    csvOf([memberAt(1), memberAt(2, {cardNumber: '0042'}), memberAt(3)]),
  );
  await db
    .updateTable('members')
    .set({erasedAt: new Date(), status: 'ended'})
    .where('cpf', '=', memberAt(1).cpf)
    .execute();

  const file = csvOf([
    memberAt(1),
    memberAt(2, {cardNumber: '42'}),
    memberAt(3, {cardNumber: '77'}),
    memberAt(4, {cpf: '52998224725'}),
    ...many(600).slice(10),
    memberAt(5, {cardNumber: memberAt(3).cardNumber}),
  ]);
  for (const apply of [false, true]) {
    const result = await load('members', file, {apply, skipBadRows: true});
    assert.deepEqual(counts(result), [590, 1, 1, 1, 2]);
    assert.deepEqual(
      result.errors.map(({column, code}) => [column, code]),
      [
        ['birthDate', 'identity_locked'],
        ['cardNumber', 'card_number_taken'],
      ],
    );
  }
  assert.equal((await find('members', {cpf: memberAt(1).cpf})).status, 'ended');
});

test('the console previews on one process and applies on another', async (t) => {
  const {server, admin, find} = await open(t);
  const other = process.env.TEST_DATABASE_URL
    ? await server.as('admin', (await server.startTwin()).url)
    : admin;
  const first = await previewAs(
    admin,
    'medicines',
    priceList('1,00;2,00').replace('PMC', 'PMC 17%;PMC 18%'),
  );
  assert.equal(first.problem.code, 'import_column_choice');
  await assert.rejects(applyAs(admin, first), {code: 'import_out_of_turn'});

  const url = `/api/admin/imports/${first.id}`;
  const second = await outcomeOf(
    admin,
    await other.post(`${url}/preview`, {columns: {maxPriceCents: 'PMC 18%'}}),
  );
  assert.equal(second.result.creations[0].values.maxPriceCents, 200);
  assert.equal(await find('medicines', {name: 'Testol'}), undefined);
  await assert.rejects(applyAs(admin, first), {code: 'import_out_of_turn'});

  assert.equal((await applyAs(other, second)).state, 'applied');
  await assert.rejects(applyAs(admin, second), {code: 'import_out_of_turn'});
  assert.equal((await find('medicines', {name: 'Testol'})).maxPriceCents, 200);
  assert.equal(
    (await find('changes', {action: 'imported', label: 'file.csv'})).staffId,
    admin.id,
  );
});

test('an import whose process died says so, and old files are forgotten', async (t) => {
  const {server, admin, db, find} = await open(t);
  const {id} = await previewAs(admin, 'members', csvOf(many(1)));
  const {fileId} = await find('imports', {id});
  await db.updateTable('imports').set({state: 'applying'}).execute();
  await server.advance(2 * MINUTE);
  assert.equal(
    (await admin.get(`/api/admin/imports/${id}`)).problem.code,
    'import_interrupted',
  );

  await server.advance(7 * HOUR);
  await assert.rejects(admin.get(`/api/admin/imports/${id}`), {
    code: 'not_found',
  });
  await assert.rejects(server.context.files.read(fileId), {code: 'ENOENT'});
});

test('damaged files get a reason', async (t) => {
  const {admin} = await open(t);
  for (const content of [
    'PK\x03\x04 cut short',
    Buffer.from('d0cf11e0a1b11ae100000000', 'hex'),
  ]) {
    assert.equal(
      (await previewAs(admin, 'members', content)).problem.code,
      'import_unreadable',
    );
  }
  const binary = Buffer.from(
    Array.from({length: 4000}, (_, at) => (at * at * 31) % 251),
  );
  assert.match(
    (await previewAs(admin, 'members', binary)).problem.code,
    /^import_(unreadable|columns_missing)$/,
  );
});
