import {Problem} from '@telehealth/rules/problems';
import {fold} from '@telehealth/rules/text';
import {excerpt, isBlank} from './cells.js';

const ROWS_SEARCHED = 200;

// "PMC 18 %" and "pmc_18" are one heading, and so are "Data de nascimento" and
// "data_nascimento".
export const headingKey = (heading) =>
  fold(heading)
    .replace(/(?<=[\s_])d[aeo](?=[\s_])/g, '')
    .replace(/[^a-z0-9]/g, '');

// Lower is better: a field's own name, then its other headings in order.
const rankerOf = ([field, {headings, pattern}]) => {
  const keys = [field, ...headings].map(headingKey);
  return (key) => {
    const rank = keys.indexOf(key);
    return rank < 0 && pattern?.test(key) ? keys.length : rank;
  };
};

// Every column gets a name of its own, so that it can be chosen.
const nameColumns = (cells) => {
  const names = new Set();
  for (const [index, cell] of cells.entries()) {
    const name = excerpt(cell).replace(/\s+/g, ' ').trim();
    names.add(!name || names.has(name) ? `${name} #${index + 1}`.trim() : name);
  }
  return [...names];
};

const filledCount = (cells) => cells.filter((cell) => !isBlank(cell)).length;
const keysOf = (cells) =>
  Array.from(cells, (cell) => headingKey(excerpt(cell)));

// The headings are in the row that names most fields, or else in the fullest.
const findHeadings = async (table, kind) => {
  const rankers = Object.entries(kind.columns).map(rankerOf);
  const rows = [];
  await (table.scanStart ?? table.scan)((row) => {
    const filled = filledCount(row.cells);
    if (filled > 0) {
      const keys = keysOf(row.cells);
      const known = rankers.filter((rankOf) =>
        keys.some((key) => rankOf(key) >= 0),
      ).length;
      rows.push({...row, filled, known: filled > 1 ? known : 0});
    }
    return rows.length < ROWS_SEARCHED;
  });
  const [header] = rows.toSorted(
    (a, b) => b.known - a.known || b.filled - a.filled,
  );
  const at = rows.indexOf(header);
  return {table, header, above: rows.slice(0, at), example: rows[at + 1]};
};

const listed = (names) => names.join('; ');

const matchColumns = ({header}, kind, chosen) => {
  const names = nameColumns(header.cells);
  const keys = keysOf(header.cells);
  const problems = [];
  const refuse = (code, details) => problems.push(new Problem(code, {details}));
  const columns = {};
  const missing = [];

  const candidatesFor = (entry) => {
    const name = chosen[entry[0]];
    if (name === undefined) {
      const ranks = keys
        .map(rankerOf(entry))
        .map((rank, index) =>
          Object.values(chosen).includes(names[index]) ? -1 : rank,
        );
      const best = Math.min(...ranks.filter((rank) => rank >= 0));
      return names.filter((_, index) => ranks[index] === best);
    }
    if (name === null || names.includes(name)) {
      return name ? [name] : [];
    }
    const alike = names.filter((_, index) => keys[index] === headingKey(name));
    if (alike.length === 0) {
      refuse('import_column_unknown', {name, choices: listed(names)});
    }
    return alike;
  };

  for (const name of Object.keys(chosen).filter(
    (field) => !Object.hasOwn(kind.columns, field),
  )) {
    refuse('import_field_unknown', {
      name,
      choices: listed(Object.keys(kind.columns)),
    });
  }
  const fields = Object.entries(kind.columns).map((entry) => {
    const [field, {required = false, headings, refusalOf}] = entry;
    const candidates = candidatesFor(entry);
    if (candidates.length > 1) {
      refuse('import_column_choice', {field, choices: listed(candidates)});
    } else if (candidates.length === 1) {
      columns[field] = candidates[0];
      const refusal = refusalOf?.(headingKey(candidates[0]));
      if (refusal) {
        refuse(refusal, {name: candidates[0]});
      }
    } else if (required) {
      missing.push(`${field} (${headings[0]})`);
    }
    const rankOf = rankerOf(entry);
    return {
      field,
      required,
      likely: names.filter((_, index) => rankOf(keys[index]) >= 0),
    };
  });
  // A mistyped heading that explains the only gap is the more useful message.
  if (
    missing.length >
    problems.filter(({code}) => code === 'import_column_unknown').length
  ) {
    problems.unshift(
      new Problem('import_columns_missing', {
        details: {columns: missing.join(', ')},
      }),
    );
  }
  return {
    names,
    fields,
    columns,
    problem: problems[0],
    isComplete: missing.length === 0,
  };
};

// Finds the table, its row of headings and the column of each field. With a
// `problem`, the layout still says what there is to choose from.
export const findLayout = async (
  tables,
  kind,
  {sheet, columns: chosen = {}},
) => {
  const found = [];
  for (const table of tables) {
    const headings = await findHeadings(table, kind);
    if (headings.header) {
      found.push({...headings, ...matchColumns(headings, kind, chosen)});
    }
  }
  if (found.length === 0) {
    throw new Problem('import_empty');
  }
  const sheets = found.map(({table}) => table.sheet).filter(Boolean);
  const named =
    sheet && found.find(({table}) => fold(table.sheet ?? '') === fold(sheet));
  const ranked = found.toSorted(
    (a, b) =>
      b.header.known - a.header.known || b.header.filled - a.header.filled,
  );
  const usable = ranked.filter(
    ({isComplete, example}) => isComplete && example,
  );
  const best = named || usable[0] || ranked[0];
  const needsSheet =
    sheets.length > 0 && !named && (sheet || usable.length > 1);

  return {
    table: best.table,
    header: best.header,
    titles: best.above.flatMap(({cells}) =>
      cells.filter((cell) => !isBlank(cell)),
    ),
    problem: needsSheet
      ? new Problem('import_sheet_choice', {details: {choices: listed(sheets)}})
      : best.problem,
    layout: {
      sheets,
      sheet: needsSheet ? null : (best.table.sheet ?? null),
      headerRow: best.header.number,
      headings: best.names,
      examples: best.names.map((_, index) =>
        excerpt(best.example?.cells[index]),
      ),
      fields: best.fields,
      columns: best.columns,
    },
  };
};
