import {memberMaySee} from '@telehealth/rules/access';
import {sql} from 'kysely';
import {pageOfPurchases, selectPurchases, withItems} from './queries.js';

// A purchase is made with the card, so no login started it.
const maySeePurchases = (member) =>
  memberMaySee(member, {memberId: member.id, loginId: null});

const purchasesOf = (db, member) =>
  selectPurchases(db)
    .innerJoin('pharmacies', 'pharmacies.id', 'pharmacyId')
    .select('pharmacies.name as pharmacyName')
    .where('memberId', '=', member.id);

export const exportPurchases = async ({db}, member) => ({
  purchases: maySeePurchases(member)
    ? await withItems(
        db,
        await purchasesOf(db, member).orderBy('soldAt').execute(),
      )
    : [],
});

export const erasePurchases = ({db}, memberId) =>
  db.deleteFrom('purchases').where('memberId', '=', memberId).execute();

export const listPurchases = async ({db}, member, {offset}) => {
  if (!maySeePurchases(member)) {
    return {items: [], nextOffset: null, totalSavedCents: null, limited: true};
  }
  const {totalSavedCents} = await db
    .selectFrom('purchases')
    .innerJoin('purchaseItems', 'purchaseId', 'purchases.id')
    .select(
      sql`coalesce(sum(quantity::bigint * (max_price_cents - discounted_price_cents)), 0)::bigint`.as(
        'totalSavedCents',
      ),
    )
    .where('memberId', '=', member.id)
    .where('reversedAt', 'is', null)
    .executeTakeFirst();
  return {
    ...(await pageOfPurchases(db, purchasesOf(db, member), offset)),
    totalSavedCents,
    limited: false,
  };
};
