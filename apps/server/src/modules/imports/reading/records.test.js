import assert from 'node:assert/strict';
import {test} from 'node:test';
import {strToU8, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import writeXlsx from 'write-excel-file/node';
import {cpfAt, csvOf, memberAt} from '../../../../testing/importFiles.js';
import {KINDS} from '../kinds/index.js';
import {readRecords} from './records.js';

const read = async (kind, content, options) => {
  const {entries = [], ...file} = await readRecords(
    Buffer.from(content),
    KINDS[kind],
    {today: '2027-01-06', ...options},
  );
  const rows = [...entries];
  return {
    ...file,
    given: rows.flatMap(({record}) => record?.given ?? []),
    faults: rows
      .filter(({fault}) => fault)
      .map(({row, fault}) => [row, fault.field, fault.code]),
    skipped: rows.filter(({record, fault}) => !record && !fault).length,
  };
};

const PRICE_LIST = [
  ['Secretaria Executiva - CMED'],
  ['Publicada em 08/01/2026 19h30min'],
  [],
  [
    'SUBSTÂNCIA',
    'CÓDIGO GGREM',
    'EAN 1',
    'EAN 2',
    'PRODUTO',
    'APRESENTAÇÃO',
    'PF 18 %',
    'PMC 17,5 %',
    'PMC 18 %',
    'PMC 18 %  ALC',
  ],
  [
    'ÁCIDO A;ÓXIDO B',
    '500000000000001',
    '7890000000001',
    '  -  ',
    'ALÍVIO',
    '1,5 MG "NOVO" X 30',
    '7,08',
    '9,37',
    '9,43*',
    '8,50',
  ],
  [
    'HOSPITALINA',
    '500000000000002',
    '',
    '',
    'HOSPITALINA',
    'SOL INJ',
    '20,00',
    '',
    '',
    '',
  ],
  ['Total', '', '', '', '', '', '27,08'],
  ['(*) Preços com isenção de ICMS'],
];
const PMC_18 = {columns: {maxPriceCents: 'pmc 18%'}};
const ALIVIO = {
  name: 'ALÍVIO',
  activeIngredient: 'ÁCIDO A;ÓXIDO B',
  presentation: '1,5 MG "NOVO" X 30',
  maxPriceCents: 943,
  ggrem: '500000000000001',
  barcodes: ['7890000000001'],
  priceListDate: '2026-01-08',
};
const savedWith = (separator, lineEnd = '\r\n') =>
  PRICE_LIST.map((row) =>
    row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator),
  ).join(lineEnd);
const workbook = (...sheets) =>
  writeXlsx(sheets.map(([sheet, data]) => ({sheet, data}))).toBuffer();

test('a price list reads the same however it was saved', async () => {
  for (const file of [
    savedWith(';'),
    savedWith(',', '\n'),
    savedWith('|', '\r'),
    `\ufeffsep=;\n${savedWith(';')}\n\n;;;\n`,
    iconv.encode(savedWith(';'), 'cp1252'),
    iconv.encode(savedWith('\t'), 'utf-16'),
    await workbook(['Leia-me', [['Notas']]], ['Lista', PRICE_LIST]),
  ]) {
    const {given, faults, skipped} = await read('medicines', file, PMC_18);
    assert.deepEqual(
      {given, faults, skipped},
      {given: [ALIVIO], faults: [], skipped: 1},
    );
  }
});

test('a file in an old code page gives the right letters, or is refused whole', async () => {
  const namesIn = async (encoding, ...names) => {
    const rows = names.map((name, at) => `${cpfAt(at)};${name}`);
    const file = iconv.encode(['CPF;Nome', ...rows].join('\r\n'), encoding);
    return (await read('members', file)).given.map(({name}) => name);
  };
  const names = [
    'João Gonçalves',
    'Flávia Araújo',
    'José da Conceição',
    'Inês Müller',
  ];
  for (const encoding of ['cp1252', 'cp850', 'macintosh']) {
    assert.deepEqual(await namesIn(encoding, ...names), names, encoding);
  }
  await assert.rejects(namesIn('cp850', 'VITÓRIA LIMA', 'ÂNGELA ÁVILA'), {
    code: 'import_encoding',
  });
  assert.deepEqual(await namesIn('utf-8', 'Søren Weiß'), ['Søren Weiß']);
});

test('the price column is chosen, and must be a consumer price', async () => {
  const problemWith = async (maxPriceCents) =>
    (
      await read('medicines', savedWith(';'), {
        columns: maxPriceCents && {maxPriceCents},
      })
    ).problem.message;
  assert.match(
    await problemWith(),
    /Choose one: PMC 17,5 %; PMC 18 %; PMC 18 % ALC$/,
  );
  assert.match(await problemWith('PF 18%'), /not a consumer price/);
  assert.match(await problemWith('PMC 19%'), /no column "PMC 19%"/);
});

test('missing columns are named, and can be mapped', async () => {
  const file = 'SUBSTANCIA;APRESENTACAO;ITEM;VALOR\nA;B;C;1,50';
  assert.equal(
    (await read('medicines', file)).problem.message,
    'Missing columns: name (Produto), maxPriceCents (PMC)',
  );
  const [{name, maxPriceCents}] = (
    await read('medicines', file, {
      columns: {name: 'item', maxPriceCents: 'VALOR'},
    })
  ).given;
  assert.deepEqual([name, maxPriceCents], ['C', 150]);
});

test('a workbook’s dates, percentages and padded numbers keep their meaning', async () => {
  const row = (name, price, discount) => [name, 'B', 'C', price, discount];
  const {given, faults} = await read(
    'medicines',
    await workbook([
      'Lista',
      [
        ['Nome', 'Princípio ativo', 'Apresentação', 'Preço', 'Desconto'],
        row('A & <B>', 12.5, {value: 0.3, format: '0%'}),
        row('Date', {value: new Date('2025-04-30'), format: 'd.m'}),
        row('Zero', 0),
      ],
    ]),
  );
  assert.deepEqual(
    given.map((item) => [item.name, item.maxPriceCents, item.discountPct]),
    [['A & <B>', 1250, 30]],
  );
  assert.deepEqual(faults, [[3, 'maxPriceCents', 'cell_became_date']]);

  const members = await read(
    'members',
    await workbook([
      'Vidas',
      [
        ['CPF', 'Data de Nascimento', 'Carteirinha', 'Situação'],
        [
          1234567890,
          {value: new Date('1956-03-04'), format: 'dd/mm/yyyy'},
          {value: 42, format: '000000'},
          'Suspensa',
        ],
      ],
    ]),
  );
  assert.deepEqual(members.given, [
    {
      cpf: '01234567890',
      birthDate: '1956-03-04',
      cardNumber: '000042',
      status: 'suspended',
    },
  ]);
});

test('inline and rich text, error cells and the 1904 calendar are understood', async () => {
  const text = (...runs) =>
    `<x:c t="inlineStr"><x:is>${runs.map((run) => `<x:r><x:t>${run}</x:t></x:r>`).join('')}</x:is></x:c>`;
  const parts = {
    'xl/workbook.xml':
      '<workbook><workbookPr date1904="1"/><sheet name="A" r:id="s"/></workbook>',
    'xl/_rels/workbook.xml.rels':
      '<r><l Id="s" Target="/xl/a.xml"/><l Type="x/styles" Target="styles.xml"/></r>',
    'xl/styles.xml':
      '<s><xf numFmtId="9"/><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></s>',
    'xl/a.xml': `<x:s><x:row>${text('cpf')}${text('no', 'me')}${text('nascimento')}</x:row>
      <x:row>${text('52998224725')}${text('Ana ', 'L&#250;cia')}<x:c s="1"><x:f>1+1</x:f><x:v>2</x:v></x:c></x:row>
      <x:row r="7">${text('11144477735')}<x:c t="e"><x:v>#N/A</x:v></x:c></x:row></x:s>`,
  };
  const {given, faults} = await read(
    'members',
    zipSync(
      Object.fromEntries(
        Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
      ),
    ),
  );
  assert.deepEqual(given, [
    {cpf: '52998224725', name: 'Ana Lúcia', birthDate: '1904-01-03'},
  ]);
  assert.deepEqual(faults, [[7, 'name', 'cell_error']]);
});

test('of two sheets that would do, one must be chosen', async () => {
  const sheet = (name, status) => [
    name,
    [
      ['cpf', 'status'],
      ['52998224725', status],
    ],
  ];
  const file = await workbook(
    sheet('Maio', 'ativo'),
    sheet('Junho', 'cancelado'),
  );
  assert.equal(
    (await read('members', file)).problem.message,
    'Choose one of these sheets: Maio; Junho',
  );
  assert.equal(
    (await read('members', file, {sheet: 'junho'})).given[0].status,
    'ended',
  );
});

test('each bad row is reported by its number in the file', async () => {
  const rows = [
    memberAt(1),
    memberAt(1, {cardNumber: '5'}),
    memberAt(2, {cardNumber: memberAt(1).cardNumber}),
    memberAt(3, {cpf: '52998224726'}),
    memberAt(4, {birthDate: '2027-01-07'}),
    memberAt(5, {status: 'pendente'}),
    memberAt(6, {status: ''}),
    memberAt(7, {email: 'ana@'}),
  ];
  const {faults} = await read(
    'members',
    `Relatório\n\n${csvOf(rows)}\n${Object.values(memberAt(8, {name: 'Silva, Ana'}))}`,
  );
  assert.deepEqual(faults, [
    [5, 'cpf', 'row_duplicate'],
    [6, 'cardNumber', 'row_duplicate'],
    [7, 'cpf', 'cpf_invalid'],
    [8, 'birthDate', 'birth_date_invalid'],
    [9, 'status', 'status_invalid'],
    [10, 'status', 'cell_empty'],
    [11, 'email', 'email_invalid'],
    [12, undefined, 'row_misaligned'],
  ]);
});

test('one month-first date puts the file’s other dates in doubt', async () => {
  const {faults} = await read(
    'members',
    csvOf([
      memberAt(1, {birthDate: '05/10/1990'}),
      memberAt(2, {cardValidUntil: '12/31/2027'}),
    ]),
  );
  assert.deepEqual(faults, [
    [2, 'birthDate', 'cell_month_first'],
    [3, 'cardValidUntil', 'cell_month_first'],
  ]);
});

test('rows and letters stay whole across the pieces of a large file', async () => {
  // Each shift puts another byte of the row at the first piece's end.
  for (let shift = 0; shift < 7; shift++) {
    const filler = 'x'.repeat(1024 * 1024 - 38 + shift);
    const {given, faults} = await read(
      'members',
      `cpf,note,name\r\n52998224725,${filler},ão ãã\r\n1,,b`,
    );
    assert.deepEqual(
      [given[0].name, faults],
      ['ão ãã', [[3, 'cpf', 'cpf_invalid']]],
    );
  }
});

test('a file that cannot be read through is refused whole', async () => {
  for (const [content, code] of [
    ['', 'import_empty'],
    ['cpf,status\n', 'import_empty'],
    ['%PDF-1.7\n', 'import_unreadable'],
    ['cpf,name\n52998224725,"Ana\n11144477735,Bia\n', 'import_broken_quotes'],
    [`cpf,status\n${'1,a\n'.repeat(1_000_001)}`, 'import_too_many_rows'],
  ]) {
    await assert.rejects(read('members', content), {code});
  }
});
