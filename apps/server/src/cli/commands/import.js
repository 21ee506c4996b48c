import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {Problem, parseOrRefuse} from '@telehealth/rules/problems';
import {
  IMPORT_KINDS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  importOptions,
} from '@telehealth/rules/schemas/imports';
import {Argument, InvalidArgumentError} from 'commander';
import {PLAIN_CSV, exportCsv} from '../../modules/imports/export.js';
import {errorMessage} from '../../modules/imports/report.js';
import {startImport} from '../../modules/imports/service.js';
import {OperatorError} from '../../settings.js';
import {withContext} from '../withContext.js';

const ERRORS_PRINTED = 20;
const UPDATES_PRINTED = 10;
const NOTHING = {created: 0, updated: 0, unchanged: 0, skipped: 0, errors: []};

const addMapping = (pair, columns) => {
  const [, field, heading] = /^(\w+)=(.*)$/s.exec(pair) ?? [];
  if (!field) {
    throw new InvalidArgumentError('Write it as FIELD=HEADING.');
  }
  return {...columns, [field]: heading || null};
};

const optionsFrom = (kind, {map, sheet, priceColumn, discount, listDate}) => {
  if (
    kind !== 'medicines' &&
    (priceColumn ?? discount ?? listDate) !== undefined
  ) {
    throw new OperatorError(
      '--price-column, --discount and --list-date are for medicines.',
    );
  }
  return parseOrRefuse(importOptions, {
    sheet,
    listDate,
    columns: priceColumn ? {...map, maxPriceCents: priceColumn} : map,
    discountPct: discount && Number(discount.replace(/%$/, '')),
  });
};

const hintFor = ({code, details}) =>
  ({
    import_column_choice:
      details?.field === 'maxPriceCents'
        ? 'Use --price-column NAME.'
        : 'Use --map FIELD=HEADING.',
    import_columns_missing:
      'If the file has them under other headings, use --map FIELD=HEADING.',
    import_sheet_choice: 'Use --sheet NAME.',
    import_bad_rows: 'Use --skip-bad-rows to import the rest.',
  })[code];

const showingProgress = ({finished, progress}) => {
  if (!process.stderr.isTTY) {
    return finished;
  }
  const show = (text) => process.stderr.write(`\r\x1b[K${text}`);
  const timer = setInterval(() => {
    const {step, share} = progress();
    show(`${step} ${Math.floor(share * 100)}%`);
  }, 200);
  return finished.finally(() => {
    clearInterval(timer);
    show('');
  });
};

const printJson = ({layout, result, problem}) => {
  const {created, updated, unchanged, skipped, errors} = result ?? NOTHING;
  const rows = result
    ? errors.map((error) => ({row: error.row, message: errorMessage(error)}))
    : [
        {
          row: problem.details?.row ?? layout?.headerRow ?? 0,
          message: problem.message,
        },
      ];
  console.log(
    JSON.stringify({created, updated, unchanged, skipped, errors: rows}),
  );
};

const printSummary = ({layout, result, problem}, apply) => {
  const used = Object.values(layout.columns);
  const unused = layout.headings.filter((heading) => !used.includes(heading));
  const {created, updated, unchanged, skipped, errorCount, errors, updates} =
    result;
  const describe = ([field, {from, to}]) =>
    `${field} ${JSON.stringify(from)} → ${JSON.stringify(to)}`;
  const lines = [
    `Columns: ${Object.entries(layout.columns)
      .map(([field, heading]) => `${field}=${heading}`)
      .join('; ')}`,
    unused.length > 0 && `Not used: ${unused.join('; ')}`,
    layout.listDate && `Price list of ${layout.listDate}`,
    ...updates
      .slice(0, UPDATES_PRINTED)
      .map(
        ({row, label, changes}) =>
          `Row ${row}, ${label}: ${Object.entries(changes).map(describe).join(', ')}`,
      ),
    ...errors
      .slice(0, ERRORS_PRINTED)
      .map((error) => `Error in row ${error.row}, ${errorMessage(error)}`),
    errorCount > ERRORS_PRINTED &&
      `…and ${errorCount - ERRORS_PRINTED} more errors. --json lists them all.`,
    `${created} new, ${updated} changed, ${unchanged} unchanged, ${skipped} skipped, ${errorCount} with errors.`,
    !problem &&
      (apply ? 'Written.' : 'This is a preview. Add --apply to write it.'),
  ];
  console.log(lines.filter(Boolean).join('\n'));
};

const runImport = async (kind, file, {apply, skipBadRows, ...flags}) => {
  const options = optionsFrom(kind, flags);
  if ((await stat(file)).size > MAX_IMPORT_BYTES) {
    return {
      problem: new Problem('file_too_large', {
        details: {megabytes: MAX_IMPORT_MEGABYTES},
      }),
    };
  }
  const request = {
    kind,
    options,
    apply,
    skipBadRows,
    filename: path.basename(file),
    bytes: await readFile(file),
  };
  const outcome = await withContext((context) =>
    showingProgress(startImport(context, request)),
  );
  const isStopped = outcome.result?.errorCount > 0 && !skipBadRows;
  return isStopped
    ? {...outcome, problem: new Problem('import_bad_rows')}
    : outcome;
};

const importFile = async (kind, file, flags) => {
  const outcome = await runImport(kind, file, flags);
  if (flags.json) {
    printJson(outcome);
  } else if (outcome.result) {
    printSummary(outcome, flags.apply);
  }
  if (outcome.problem) {
    console.error(
      [outcome.problem.message, hintFor(outcome.problem)]
        .filter(Boolean)
        .join('\n'),
    );
    process.exitCode = 1;
  }
};

const exportTable = (kind) =>
  withContext((context) =>
    pipeline(exportCsv(context, kind, PLAIN_CSV), process.stdout, {end: false}),
  ).catch((error) => {
    // The reader, such as `head`, has had enough.
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });

export default (program) => {
  const kind = () => new Argument('<kind>').choices(IMPORT_KINDS);
  program
    .command('import')
    .description('preview a CSV or XLSX file, or write it with --apply')
    .addArgument(kind())
    .argument('<file>')
    .option('--apply', 'write the changes, all or nothing')
    .option('--skip-bad-rows', 'go on without the rows that have errors')
    .option('--json', 'print {created, updated, unchanged, skipped, errors}')
    .option(
      '--map <field=heading>',
      'the column of a field; may be repeated',
      addMapping,
    )
    .option('--sheet <name>', 'the sheet to read, if several would do')
    .option(
      '--price-column <name>',
      'medicines: the consumer price, such as "PMC 18%"',
    )
    .option('--discount <pct>', 'medicines: the discount of new rows, 0 to 90')
    .option('--list-date <date>', 'medicines: the price list’s date')
    .action(importFile);
  program
    .command('export')
    .description('print CSV that import reads back unchanged')
    .addArgument(kind())
    .action(exportTable);
};
