import Papa from 'papaparse';
import {KINDS} from './kinds/index.js';
import {FORMULA} from './reading/cells.js';

const PAGE_ROWS = 1000;

export const PLAIN_CSV = {start: '', delimiter: ',', decimalMark: '.'};
// What Excel in Brazil opens correctly with a double click.
export const EXCEL_CSV = {start: '\ufeff', delimiter: ';', decimalMark: ','};

// The CSV text of a whole table, a page at a time.
export const exportCsv = async function* (
  {db},
  table,
  {start, delimiter, decimalMark},
) {
  const {
    columns,
    exportOrder: fields = Object.keys(columns),
    exportOnly = (query) => query,
  } = KINDS[table];
  const lines = (rows) =>
    `${Papa.unparse(rows, {delimiter, newline: '\n', escapeFormulae: FORMULA})}\n`;
  const cellOf = (value) => {
    if (Array.isArray(value)) {
      return value.join('|');
    }
    return typeof value === 'number'
      ? String(value).replace('.', decimalMark)
      : value;
  };
  const query = exportOnly(db.selectFrom(table))
    .select(['id', ...fields])
    .orderBy('id')
    .limit(PAGE_ROWS);

  yield start + lines([fields]);
  let page = await query.execute();
  while (page.length > 0) {
    yield lines(page.map((row) => fields.map((field) => cellOf(row[field]))));
    page = await query.where('id', '>', page.at(-1).id).execute();
  }
};
