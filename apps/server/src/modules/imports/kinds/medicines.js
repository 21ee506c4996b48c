import {readCalendarDate} from '@telehealth/rules/dates';
import {medicineSchema} from '@telehealth/rules/schemas/medicines';
import {fold} from '@telehealth/rules/text';
import {sql} from 'kysely';
import {anyOf} from '../../../database/anyOf.js';
import {catalogueChanged} from '../../medicines/announce.js';
import {
  checkWith,
  isBlank,
  onlyMonthFirst,
  readCents,
  readCode,
  readDate,
  readPercent,
  readReais,
  readYesNo,
  shown,
} from '../reading/cells.js';

const schema = medicineSchema.partial({discountPct: true});
const ZERO = /^(R\$)?\s*(0+([.,]0+)?|-)\**$/;

// Several codes in a cell, or one code written in groups.
const readBarcodes = (cell) =>
  readCode(cell)
    .split(/\s*[,;|/]\s*|(?<=\d{8})\s+(?=\d{8})/)
    .map((code) => code.replace(/\s/g, ''));

const keyOf = ({ggrem, name, presentation, laboratory}) =>
  ggrem ?? JSON.stringify([name, presentation, laboratory]).toLowerCase();

// "Publicada em 08/01/2026", or a date by itself that reads only one way.
const dateInTitle = (cell) => {
  const text = fold(shown(cell));
  const published = /publicada em:? (\d\d\/\d\d\/\d{4})/.exec(text)?.[1];
  if (published) {
    return readCalendarDate(published);
  }
  return /^(0?\d|1[0-2])\D/.test(text)
    ? onlyMonthFirst(text)
    : readCalendarDate(text);
};

export const medicines = {
  subject: 'medicine',
  unique: ['key'],
  exportOrder: [
    'ggrem',
    'name',
    'activeIngredient',
    'presentation',
    'laboratory',
    'barcodes',
    'maxPriceCents',
    'discountPct',
    'active',
    'priceListDate',
  ],
  columns: {
    name: {
      required: true,
      headings: [
        'Produto',
        'Nome',
        'Medicamento',
        'Nome do produto',
        'Nome comercial',
        'Product',
      ],
    },
    activeIngredient: {
      required: true,
      headings: ['Substância', 'Princípio ativo', 'Ingredient'],
    },
    presentation: {required: true, headings: ['Apresentação']},
    maxPriceCents: {
      required: true,
      headings: [
        'PMC',
        'Preço máximo ao consumidor',
        'Preço máximo',
        'Preço',
        'Max price',
        'Price',
      ],
      pattern: /^pmc|^preco.*centavos$/,
      // The factory's price and the government's ceiling are well below the consumer's.
      refusalOf: (heading) =>
        /^(pf|pmvg|precofabrica)/.test(heading) && 'import_not_consumer_price',
      read: (cell, _, heading) =>
        /cents|centavos/.test(heading) ? readCents(cell) : readReais(cell),
    },
    ggrem: {
      headings: ['Código GGREM', 'Cód. GGREM', 'GGREM code'],
      read: readCode,
    },
    laboratory: {headings: ['Laboratório', 'Fabricante']},
    barcodes: {
      headings: [
        'EAN 1',
        'EAN',
        'Código de barras',
        'Códigos de barras',
        'Barcode',
        'GTIN',
      ],
      read: readBarcodes,
    },
    barcode2: {headings: ['EAN 2'], read: readBarcodes},
    barcode3: {headings: ['EAN 3'], read: readBarcodes},
    discountPct: {
      headings: ['Desconto', 'Percentual de desconto', 'Discount'],
      read: readPercent,
    },
    active: {headings: ['Ativo'], read: readYesNo},
    priceListDate: {headings: ['Data da lista'], read: readDate},
  },

  readTitles: (titles, {listDate}) => {
    const dates = new Set(titles.map(dateInTitle).filter(Boolean));
    return {
      listDate: listDate ?? (dates.size === 1 ? [...dates][0] : undefined),
    };
  },

  // Hospital-only products have no consumer price.
  skips: (cellOf) =>
    isBlank(cellOf('maxPriceCents')) ||
    ZERO.test(shown(cellOf('maxPriceCents'))),

  toRecord: (
    {barcode2 = [], barcode3 = [], priceListDate, ...values},
    {listDate = priceListDate, discountPct = 0, today},
  ) => {
    const barcodes = [
      ...new Set([...(values.barcodes ?? []), ...barcode2, ...barcode3]),
    ];
    const given = barcodes.length > 0 ? {...values, barcodes} : values;
    const medicine = checkWith(schema, given);
    return {
      key: keyOf(medicine),
      keyField: medicine.ggrem ? 'ggrem' : 'name',
      given: {...given, priceListDate: listDate},
      defaults: {
        ggrem: null,
        laboratory: '',
        barcodes: [],
        active: true,
        discountPct,
        priceListDate: today,
      },
    };
  },

  find: async (db, records) => {
    const valuesOf = (field) =>
      records
        .filter(({keyField}) => keyField === field)
        .map(({given}) => given[field]);
    const rows = await db
      .selectFrom('medicines')
      .selectAll()
      .where('ggrem', '=', anyOf(valuesOf('ggrem')))
      .unionAll(
        db
          .selectFrom('medicines')
          .selectAll()
          .where('ggrem', 'is', null)
          .where(
            sql`lower(name)`,
            '=',
            sql`any(array(select lower(unnest(${valuesOf('name')}::text[]))))`,
          ),
      )
      .execute();
    return new Map(rows.map((row) => [keyOf(row), row]));
  },

  // With no date for the list, a price is dated the day on which it changed.
  settle: ({given, defaults}, stored) =>
    stored && stored.maxPriceCents !== given.maxPriceCents
      ? {priceListDate: defaults.priceListDate, ...given}
      : given,

  labelOf: ({name, presentation}) => `${name} · ${presentation}`,
  applied: (context) => catalogueChanged(context),
};
