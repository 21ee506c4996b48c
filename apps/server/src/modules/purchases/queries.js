import {discountedPriceCents} from '@telehealth/rules/money';
import {saleTotals} from '@telehealth/rules/sales';
import {anyOf} from '../../database/anyOf.js';
import {readPage} from '../../database/page.js';

const PAGE_SIZE = 20;

// Nothing here names the member, so the counter may read it too.
export const selectPurchases = (db) =>
  db.selectFrom('purchases').select(['purchases.id', 'soldAt', 'reversedAt']);

export const withItems = async (db, purchases) => {
  const lines = await db
    .selectFrom('purchaseItems')
    .selectAll()
    .where('purchaseId', '=', anyOf(purchases.map(({id}) => id)))
    .orderBy('line')
    .execute();
  return purchases.map((purchase) => {
    const items = lines
      .filter(({purchaseId}) => purchaseId === purchase.id)
      .map(({purchaseId, ...item}) => item);
    return {...purchase, items, ...saleTotals(items)};
  });
};

export const pageOfPurchases = async (db, query, offset) => {
  const {rows, nextOffset} = await readPage(
    query.orderBy('soldAt', 'desc').orderBy('purchases.id'),
    {offset, limit: PAGE_SIZE},
  );
  return {items: await withItems(db, rows), nextOffset};
};

// Each line copies the medicine, so that later edits and imports leave it as sold.
export const insertItems = (db, purchaseId, lines) =>
  db
    .insertInto('purchaseItems')
    .values(
      lines.map(({medicine, quantity}, line) => ({
        purchaseId,
        line,
        quantity,
        medicineId: medicine.id,
        name: medicine.name,
        presentation: medicine.presentation,
        maxPriceCents: medicine.maxPriceCents,
        discountPct: medicine.discountPct,
        discountedPriceCents: discountedPriceCents(medicine),
      })),
    )
    .execute();
