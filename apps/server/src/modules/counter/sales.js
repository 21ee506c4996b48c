import {DAY} from '@telehealth/rules/dates';
import {discountedPriceCents} from '@telehealth/rules/money';
import {Problem} from '@telehealth/rules/problems';
import {REVERSAL_DAYS} from '@telehealth/rules/sales';
import {notFound} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {to} from '../../socket/hub.js';
import {
  insertItems,
  pageOfPurchases,
  selectPurchases,
  withItems,
} from '../purchases/queries.js';
import {lookUpCard} from './cards.js';

const REFUSALS = {inactive: 'membership_inactive', expired: 'card_expired'};

const tellMember = (hub, memberId) =>
  hub.markStale(to.memberOf({memberId, loginId: null}), 'purchases');

const reversibleSince = (clock) => new Date(clock.now() - REVERSAL_DAYS * DAY);

const salesOf = (db, counter) =>
  selectPurchases(db).where('pharmacyId', '=', counter.pharmacyId);

const findSale = async (db, counter, id) =>
  (
    await withItems(
      db,
      await salesOf(db, counter).where('id', '=', id).execute(),
    )
  )[0];

const requireSale = async (db, counter, id) => {
  const sale = await findSale(db, counter, id);
  if (!sale) {
    throw notFound();
  }
  return sale;
};

// Refuses a sale at any price but today's, which is the one the member was shown.
const priceLines = async (db, items) => {
  const medicines = await db
    .selectFrom('medicines')
    .selectAll()
    .where(
      'id',
      'in',
      items.map(({medicineId}) => medicineId),
    )
    .where('active', '=', true)
    .execute();
  return items.map(({medicineId, quantity, ...quoted}) => {
    const medicine = medicines.find(({id}) => id === medicineId);
    if (!medicine) {
      throw new Problem('sale_item_withdrawn', {details: {medicineId}});
    }
    const {name, maxPriceCents, discountPct} = medicine;
    if (discountedPriceCents(medicine) !== quoted.discountedPriceCents) {
      throw new Problem('sale_price_changed', {
        details: {medicineId, name, maxPriceCents, discountPct},
      });
    }
    return {medicine, quantity};
  });
};

const storeSale = atomic(
  async ({db, clock, hub}, counter, memberId, {id, items}) => {
    const isFirst = await db
      .insertInto('purchases')
      .values({
        id,
        memberId,
        pharmacyId: counter.pharmacyId,
        counterKeyId: counter.id,
        soldAt: clock.now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isFirst) {
      await insertItems(db, id, await priceLines(db, items));
      tellMember(hub, memberId);
    }
  },
);

// The same `id` again returns the first result, whatever has changed since.
export const recordSale = async (context, counter, sale) => {
  const earlier = await findSale(context.db, counter, sale.id);
  if (earlier) {
    return earlier;
  }
  const member = await lookUpCard(context, counter, sale.cardNumber);
  if (member.standing !== 'valid') {
    throw new Problem(REFUSALS[member.standing]);
  }
  await storeSale(context, counter, member.id, sale);
  return requireSale(context.db, counter, sale.id);
};

export const reverseSale = async ({db, clock, hub}, counter, id) => {
  const reversed = await db
    .updateTable('purchases')
    .set({reversedAt: clock.now()})
    .where('id', '=', id)
    .where('pharmacyId', '=', counter.pharmacyId)
    .where('reversedAt', 'is', null)
    .where('soldAt', '>=', reversibleSince(clock))
    .returning('memberId')
    .executeTakeFirst();
  if (reversed) {
    tellMember(hub, reversed.memberId);
  }
  const sale = await requireSale(db, counter, id);
  if (!sale.reversedAt) {
    throw new Problem('sale_too_old', {details: {days: REVERSAL_DAYS}});
  }
  return sale;
};

// Administrators issue keys, so this list must not say who bought what.
export const listSales = ({db, clock}, counter, {offset}) =>
  pageOfPurchases(
    db,
    salesOf(db, counter).where('soldAt', '>=', reversibleSince(clock)),
    offset,
  );
