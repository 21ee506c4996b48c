import {serviceDate} from '@telehealth/rules/dates';
import {notFound, refuseOn} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {changedFields, recordChange} from '../history/service.js';
import {catalogueChanged} from './announce.js';
import {priced, selectMedicines} from './queries.js';

const refuseDuplicates = refuseOn({
  medicines_ggrem_key: 'ggrem_taken',
  medicines_name_key: 'medicine_exists',
});

const finish = async (context, actor, row, change) => {
  await recordChange(context, actor, {
    subject: 'medicine',
    subjectId: row.id,
    label: `${row.name} · ${row.presentation}`,
    ...change,
  });
  catalogueChanged(context, row.id);
  return priced(row);
};

export const addMedicine = atomic(async (context, actor, medicine) => {
  const row = await context.db
    .insertInto('medicines')
    .values({...medicine, priceListDate: serviceDate(context.clock.now())})
    .returningAll()
    .executeTakeFirst()
    .catch(refuseDuplicates);
  return finish(context, actor, row, {action: 'created'});
});

export const editMedicine = atomic(async (context, actor, id, edits) => {
  const {db, clock} = context;
  const before = await selectMedicines(db)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const fields = changedFields(before, edits);
  if (Object.keys(fields).length === 0) {
    return priced(before);
  }
  const row = await db
    .updateTable('medicines')
    .set({
      ...edits,
      ...(fields.maxPriceCents && {priceListDate: serviceDate(clock.now())}),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst()
    .catch(refuseDuplicates);
  return finish(context, actor, row, {action: 'edited', details: {fields}});
});
