import {problemText} from '@telehealth/rules/problems';

const ERRORS_PRINTED = 20;
const UPDATES_PRINTED = 10;
const NOTHING = {created: 0, updated: 0, unchanged: 0, skipped: 0, errors: []};

// "PMC 18%: A spreadsheet turned… (2025-04-30)", in English.
const errorMessage = ({column, code, details, value}) =>
  `${column ? `${column}: ` : ''}${problemText(code, 'en', details)}${value ? ` (${JSON.stringify(value)})` : ''}`;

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

export const showingProgress = ({finished, progress}) => {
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

export const printOutcome = (outcome, {json, apply}) => {
  const {result, problem} = outcome;
  if (json) {
    printJson(outcome);
  } else if (result) {
    printSummary(outcome, apply);
  }
  if (problem) {
    console.error(
      [problem.message, hintFor(problem)].filter(Boolean).join('\n'),
    );
  }
};
