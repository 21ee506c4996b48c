import {sql} from 'kysely';

const snakeCase = (field) =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

// The rows travel as one JSON parameter, and take their types from the table.
const rowsAsTable = (table, rows, fields) => {
  const columns = fields.map(snakeCase);
  const json = JSON.stringify(
    rows.map((row) =>
      Object.fromEntries(
        columns.map((column, at) => [column, row[fields[at]]]),
      ),
    ),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${json}::text::json) as incoming`;
};

export const insertRows = async (db, table, rows) => {
  if (rows.length > 0) {
    const fields = Object.keys(rows[0]);
    const columns = sql.join(fields.map((field) => sql.ref(field)));
    await sql`insert into ${sql.table(table)} (${columns})
      select ${columns} from ${rowsAsTable(table, rows, fields)}`.execute(db);
  }
};

// Each row has an `id` and only what changes, so that an edit made meanwhile to
// another field stands.
export const updateRows = async (db, table, rows) => {
  if (rows.length > 0) {
    const fields = [...new Set(rows.flatMap(Object.keys))];
    const assignments = fields
      .filter((field) => field !== 'id')
      .map(
        (field) =>
          sql`${sql.ref(field)} = coalesce(${sql.ref(`incoming.${field}`)}, ${sql.ref(`stored.${field}`)})`,
      );
    await sql`update ${sql.table(table)} as stored set ${sql.join(assignments)}
      from ${rowsAsTable(table, rows, fields)}
      where stored.id = incoming.id and stored.id = any(${rows.map(({id}) => id)}::uuid[])`.execute(
      db,
    );
  }
};

// Imports of one kind take turns.
export const lockForImport = (trx, table) =>
  sql`select pg_advisory_xact_lock(hashtext(${`import ${table}`}))`.execute(
    trx,
  );

// Only the owner of a table may do this; for anyone else it is a warning.
export const refreshStatistics = (db, tables) =>
  sql`analyze ${sql.join(tables.map((table) => sql.table(table)))}`.execute(db);
