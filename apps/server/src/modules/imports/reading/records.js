import {deserialize, serialize} from 'node:v8';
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

const PACKED_ROWS = 1000;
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

// A lone sentence, or a row of totals.
const isNote = (cells) => {
  const at = cells.findIndex((cell) => !isBlank(cell));
  const text = excerpt(cells[at]);
  return (
    /^total( geral)?:?$/i.test(text) ||
    (/\p{L}.* /u.test(text) && cells.slice(at + 1).every(isBlank))
  );
};

const unpack = function* (packs) {
  while (packs.length > 0) {
    yield* deserialize(packs.shift());
  }
};

// The rows under the headings, with only the cells of `fields`. They wait
// packed as bytes, which takes a fraction of the memory.
const collectRows = async ({table, header}, fields, onProgress) => {
  const lastNeeded = Math.max(
    ...fields.filter(({required}) => required).map(({index}) => index),
  );
  const dateFields = fields.filter(({read}) => read === readDate);
  const isRepeatedHeader = (cells) =>
    fields.every(({index}) => cells[index] === header.cells[index]);
  const packs = [];
  const rows = [];
  let count = 0;
  // Footnotes under the table are not rows of it.
  let total = 0;
  let hasMonthFirstDates = false;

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
    if (++count > MAX_IMPORT_ROWS) {
      throw new Problem('import_too_many_rows');
    }
    total = isNote(cells) ? total : count;
    hasMonthFirstDates ||= dateFields.some(({index}) =>
      onlyMonthFirst(cells[index]),
    );
    // In a text file, a separator too many or too few moves every later cell.
    const isMisaligned =
      table.isText &&
      (cells.length <= lastNeeded ||
        !cells.slice(header.cells.length).every(isBlank));
    if (
      rows.push([
        number,
        fields.map(({index}) => cells[index]),
        isMisaligned,
      ]) === PACKED_ROWS
    ) {
      packs.push(serialize(rows.splice(0)));
      onProgress(progress);
    }
  });
  if (total === 0) {
    throw new Problem('import_empty');
  }
  packs.push(serialize(rows));
  return {rows: unpack(packs).take(total), total, hasMonthFirstDates};
};

const readValues = (cells, fields, file) => {
  const values = {};
  for (const [
    at,
    {field, read = readText, required, neverBlank, headingKey: heading},
  ] of fields.entries()) {
    try {
      if (!isBlank(cells[at])) {
        values[field] = read(cells[at], file, heading);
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

  for (const [number, cells, isMisaligned] of rows) {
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
  const {rows, total, hasMonthFirstDates} = await collectRows(
    found,
    fields,
    onProgress,
  );
  return {
    layout,
    total,
    entries: entriesOf(rows, fields, kind, {...file, hasMonthFirstDates}),
  };
};
