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
import {startImport} from '../../modules/imports/service.js';
import {OperatorError} from '../../settings.js';
import {printOutcome, showingProgress} from '../importOutput.js';
import {withContext} from '../withContext.js';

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
  printOutcome(outcome, flags);
  if (outcome.problem) {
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
