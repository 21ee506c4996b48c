import {hash} from 'node:crypto';
import {Problem} from '@telehealth/rules/problems';
import {fold} from '@telehealth/rules/text';
import {anyOf} from '../../database/anyOf.js';
import {atomic} from '../../database/transaction.js';
import {recordChange} from '../history/service.js';
import {catalogueChanged} from './announce.js';
import {priced, selectMedicines} from './queries.js';

const MAX_GROUPS = 50;
const PREVIEW_ROWS = 100;

// The laboratories or ingredients whose name holds `q`, largest first.
export const discountGroups = async ({db}, {by, q}) => {
  const groups = await db
    .selectFrom('medicines')
    .select((eb) => [eb.ref(by).as('name'), eb.fn.countAll().as('count')])
    .where(by, '<>', '')
    .groupBy(by)
    .orderBy('count', 'desc')
    .orderBy(by)
    .execute();
  const wanted = fold(q);
  return {
    items: groups
      .filter(({name}) => fold(name).includes(wanted))
      .slice(0, MAX_GROUPS),
  };
};

const toChange =
  ({by, names, discountPct}) =>
  (eb) =>
    eb(by, 'in', names).and('discountPct', '<>', discountPct);

// Names the rows and discounts that a preview showed.
const previewKeyOf = (rows, {discountPct}) =>
  hash(
    'sha256',
    `${discountPct} ${rows.map((row) => `${row.id}:${row.discountPct}`).sort()}`,
  );

export const previewDiscount = async ({db}, discount) => {
  const rows = await selectMedicines(db)
    .where(toChange(discount))
    .orderBy('name')
    .orderBy('presentation')
    .execute();
  return {
    total: rows.length,
    lowered: rows.filter((row) => row.discountPct > discount.discountPct)
      .length,
    items: rows.slice(0, PREVIEW_ROWS).map(priced),
    previewKey: previewKeyOf(rows, discount),
  };
};

// Changes exactly what was previewed, or nothing.
export const applyDiscount = atomic(async (context, actor, discount) => {
  const {by, names, discountPct, previewKey} = discount;
  const rows = await context.db
    .selectFrom('medicines')
    .select(['id', 'discountPct'])
    .where(toChange(discount))
    .forUpdate()
    .execute();
  if (previewKeyOf(rows, discount) !== previewKey) {
    throw new Problem('discount_preview_stale');
  }
  if (rows.length > 0) {
    await context.db
      .updateTable('medicines')
      .set({discountPct})
      .where('id', '=', anyOf(rows.map(({id}) => id)))
      .execute();
    await recordChange(context, actor, {
      subject: 'medicine',
      label: names.join(' · '),
      action: 'discounted',
      details: {
        by,
        discountPct,
        updated: rows.length,
        former: Object.fromEntries(
          rows.map((row) => [row.id, row.discountPct]),
        ),
      },
    });
    catalogueChanged(context);
  }
  return {updated: rows.length};
});
