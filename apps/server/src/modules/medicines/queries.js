import {discountedPriceCents} from '@telehealth/rules/money';
import {notFound} from '../../database/errors.js';

const BATCH_ROWS = 1000;

export const priced = (row) => ({
  id: row.id,
  name: row.name,
  activeIngredient: row.activeIngredient,
  presentation: row.presentation,
  laboratory: row.laboratory,
  ggrem: row.ggrem,
  barcodes: row.barcodes,
  maxPriceCents: row.maxPriceCents,
  discountPct: row.discountPct,
  discountedPriceCents: discountedPriceCents(row),
  priceListDate: row.priceListDate,
  active: row.active,
});

export const selectMedicines = (db) =>
  db.selectFrom('medicines').selectAll('medicines');

export const findMedicine = (db, id) =>
  selectMedicines(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
    .then(priced);

// In batches, so that no single answer holds up other requests.
export async function* allMedicines(db) {
  let batch = [];
  do {
    const after = batch.at(-1)?.id;
    batch = await selectMedicines(db)
      .$if(Boolean(after), (query) => query.where('id', '>', after))
      .orderBy('id')
      .limit(BATCH_ROWS)
      .execute();
    yield batch.map(priced);
  } while (batch.length === BATCH_ROWS);
}
