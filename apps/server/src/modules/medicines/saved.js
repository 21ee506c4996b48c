import {memberMaySee} from '@telehealth/rules/access';
import {savedTotals} from '@telehealth/rules/money';
import {Problem} from '@telehealth/rules/problems';
import {findMedicine, priced, selectMedicines} from './queries.js';

const MAX_SAVED = 100;

const visibleRows = async (db, actor) => {
  const rows = await selectMedicines(db)
    .innerJoin('savedMedicines', 'medicineId', 'medicines.id')
    .select(['memberId', 'loginId'])
    .where('memberId', '=', actor.id)
    .orderBy('name')
    .orderBy('medicines.id')
    .execute();
  return rows.filter((row) => memberMaySee(actor, row));
};

export const listSaved = async ({db, clock}, actor) => {
  const rows = await visibleRows(db, actor);
  // An earlier login of the member may have saved the same medicine.
  const items = [...new Map(rows.map((row) => [row.id, priced(row)])).values()];
  return {items, ...savedTotals(items), checkedAt: clock.now()};
};

export const saveMedicine = async (context, actor, medicineId) => {
  const {db, clock} = context;
  await findMedicine(db, medicineId);
  const {items} = await listSaved(context, actor);
  if (items.filter(({id}) => id !== medicineId).length >= MAX_SAVED) {
    throw new Problem('saved_medicines_full', {details: {limit: MAX_SAVED}});
  }
  await db
    .insertInto('savedMedicines')
    .values({
      memberId: actor.id,
      loginId: actor.loginId,
      medicineId,
      savedAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return listSaved(context, actor);
};

export const removeSaved = async (context, actor, medicineId) => {
  const rows = await visibleRows(context.db, actor);
  for (const {loginId} of rows.filter(({id}) => id === medicineId)) {
    await context.db
      .deleteFrom('savedMedicines')
      .where((eb) => eb.and({memberId: actor.id, loginId, medicineId}))
      .execute();
  }
  return listSaved(context, actor);
};

export const eraseSaved = ({db}, memberId) =>
  db.deleteFrom('savedMedicines').where('memberId', '=', memberId).execute();
