import {Problem} from '@telehealth/rules/problems';
import {MAX_IMPORT_ROWS} from '@telehealth/rules/schemas/imports';
import {fileTypeFromBuffer} from 'file-type';
import {
  RowFault,
  excerpt,
  isBlank,
  onlyMonthFirst,
  readDate,
  readText,
} from './cells.js';
import {openCsv} from './csv.js';
import {findLayout, headingKey} from './layout.js';
import {openXlsx} from './xlsx.js';

const BINARY_FORMATS =
  /^(image|video)\/|pdf|cfb|zip|opendocument|officedocument/;

const openTables = async (bytes) => {
  if (bytes.length === 0) {
    throw new Problem('import_empty');
  }
  const type = await fileTypeFromBuffer(bytes);
  if (['xlsx', 'xlsm', 'zip'].includes(type?.ext)) {
    return openXlsx(bytes);
  }
  if (BINARY_FORMATS.test(type?.mime)) {
    throw new Problem('import_unreadable');
  }
  return openCsv(bytes);
};

// The rows under the headings, with only the cells of `fields`.
const collectRows = async ({table, header}, fields, onProgress) => {
  const lastNeeded = Math.max(
    ...fields.filter(({required}) => required).map(({index}) => index),
  );
  const isRepeatedHeader = (cells) =>
    fields.every(({index}) => cells[index] === header.cells[index]);
  const rows = [];
  await table.scan(({number, cells, broken}, progress) => {
    if (
      number <= header.number ||
      cells.every(isBlank) ||
      isRepeatedHeader(cells)
    ) {
      return;
    }
    if (broken) {
      throw new Problem('import_broken_quotes', {details: {row: number}});
    }
    if (rows.length === MAX_IMPORT_ROWS) {
      throw new Problem('import_too_many_rows');
    }
    const [first, ...others] = cells.filter((cell) => !isBlank(cell));
    rows.push({
      number,
      cells: fields.map(({index}) => cells[index]),
      isNote:
        others.length === 0 &&
        typeof first === 'string' &&
        /\p{L}.* /u.test(first),
      // In a text file, a separator too many or too few moves every later cell.
      isMisaligned:
        table.isText &&
        (cells.length <= lastNeeded ||
          !cells.slice(header.cells.length).every(isBlank)),
    });
    onProgress(progress);
  });
  // Footnotes under the table are not rows of it.
  rows.length = rows.findLastIndex(({isNote}) => !isNote) + 1;
  if (rows.length === 0) {
    throw new Problem('import_empty');
  }
  return rows;
};

const readValues = (cells, fields, file) => {
  const values = {};
  for (const [
    at,
    {field, read = readText, required, neverBlank, headingKey: heading},
  ] of fields.entries()) {
    try {
      if (!isBlank(cells[at])) {
        values[field] = read(cells[at], {...file, heading});
      } else if (required || neverBlank) {
        throw new RowFault('cell_empty');
      }
    } catch (fault) {
      throw Object.assign(fault, {field});
    }
  }
  return values;
};

// Each row gives {row, record}, {row, fault}, or just {row} if it is skipped.
const entriesOf = function* (rows, fields, kind, file) {
  const firstRows = Object.fromEntries(
    kind.unique.map((name) => [name, new Map()]),
  );
  const cellOf = (cells, name) =>
    cells[fields.findIndex(({field}) => field === name)];

  const refuseDuplicate = (record, number) => {
    const claims = kind.unique
      .map((name) => [name, name === 'key' ? record.key : record.given[name]])
      .filter(([, value]) => value !== undefined);
    for (const [name, value] of claims) {
      if (firstRows[name].has(value)) {
        const field = name === 'key' ? record.keyField : name;
        throw new RowFault('row_duplicate', {
          field,
          details: {row: firstRows[name].get(value)},
        });
      }
    }
    claims.forEach(([name, value]) => firstRows[name].set(value, number));
  };

  for (const {number, cells, isMisaligned} of rows) {
    try {
      if (isMisaligned) {
        throw new RowFault('row_misaligned');
      }
      if (kind.skips?.((name) => cellOf(cells, name))) {
        yield {row: number};
      } else {
        const record = kind.toRecord(readValues(cells, fields, file), file);
        refuseDuplicate(record, number);
        yield {row: number, record};
      }
    } catch (fault) {
      if (!(fault instanceof RowFault)) {
        throw fault;
      }
      yield {
        row: number,
        fault: {...fault, value: excerpt(cellOf(cells, fault.field))},
      };
    }
  }
};

// Reads a file of `kind` into {layout, total, entries}, or {layout, problem} if
// the columns need choosing. `options` also holds `today`.
export const readRecords = async (
  bytes,
  kind,
  options,
  onProgress = () => {},
) => {
  const {problem, layout, titles, ...found} = await findLayout(
    await openTables(bytes),
    kind,
    options,
  );
  const file = {...options, ...kind.readTitles?.(titles, options)};
  layout.listDate = file.listDate ?? null;
  if (problem) {
    return {layout, problem};
  }
  const fields = Object.entries(layout.columns).map(([field, heading]) => ({
    ...kind.columns[field],
    field,
    index: layout.headings.indexOf(heading),
    headingKey: headingKey(heading),
  }));
  const rows = await collectRows(found, fields, onProgress);
  file.hasMonthFirstDates = fields.some(
    ({read}, at) =>
      read === readDate && rows.some(({cells}) => onlyMonthFirst(cells[at])),
  );
  return {
    layout,
    total: rows.length,
    entries: entriesOf(rows, fields, kind, file),
  };
};
