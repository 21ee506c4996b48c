import {discountedPriceCents} from '@telehealth/rules/money';
import {saleTotals} from '@telehealth/rules/sales';

const PAGE_SIZE = 20;

// Nothing here names the member, so the counter may read it too.
export const selectPurchases = (db) =>
  db.selectFrom('purchases').select(['purchases.id', 'soldAt', 'reversedAt']);

export const withItems = async (db, purchases) => {
  const lines = purchases.length
    ? await db
        .selectFrom('purchaseItems')
        .selectAll()
        .where(
          'purchaseId',
          'in',
          purchases.map(({id}) => id),
        )
        .orderBy('line')
        .execute()
    : [];
  return purchases.map((purchase) => {
    const items = lines
      .filter(({purchaseId}) => purchaseId === purchase.id)
      .map(({purchaseId, ...item}) => item);
    return {...purchase, items, ...saleTotals(items)};
  });
};

export const pageOfPurchases = async (db, query, offset) => {
  const rows = await query
    .orderBy('soldAt', 'desc')
    .orderBy('purchases.id')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: await withItems(db, rows.slice(0, PAGE_SIZE)),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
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
