import {readCnpj} from '@telehealth/rules/places';
import {
  PHARMACY_PAGE_SIZE,
  pharmacyKey,
} from '@telehealth/rules/schemas/pharmacies';
import {notFound, refuseOn} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {changedFields, recordChange} from '../history/service.js';
import {hasEveryWord} from './queries.js';
import {PHARMACY_COLUMNS} from './view.js';

const FILTERS = {
  accredited: ['accredited', '=', true],
  notAccredited: ['accredited', '=', false],
  noCoordinates: ['lat', 'is', null],
};

const refuseDuplicate = refuseOn({pharmacies_import_key: 'pharmacy_exists'});

export const recordPharmacyChange = (
  context,
  admin,
  pharmacy,
  action,
  details,
) =>
  recordChange(context, admin, {
    subject: 'pharmacy',
    subjectId: pharmacy.id,
    label: pharmacy.name,
    action,
    details,
  });

export const lockPharmacy = (db, id) =>
  db
    .selectFrom('pharmacies')
    .select(PHARMACY_COLUMNS)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const listPharmacies = async ({db}, {q, only, offset}) => {
  const cnpj = readCnpj(q);
  const matching = db
    .selectFrom('pharmacies')
    .where(cnpj ? (eb) => eb('importKey', '=', cnpj) : hasEveryWord(q))
    .$if(Boolean(only), (query) => query.where(...FILTERS[only]));
  const items = await matching
    .select(PHARMACY_COLUMNS)
    .orderBy('searchText')
    .orderBy('id')
    .offset(offset)
    .limit(PHARMACY_PAGE_SIZE)
    .execute();
  const {total} = await matching
    .select((eb) => eb.fn.countAll().as('total'))
    .executeTakeFirst();
  return {items, total};
};

export const createPharmacy = atomic(async (context, admin, input) => {
  const pharmacy = await context.db
    .insertInto('pharmacies')
    .values({...input, importKey: pharmacyKey(input)})
    .returning(PHARMACY_COLUMNS)
    .executeTakeFirst()
    .catch(refuseDuplicate);
  await recordPharmacyChange(context, admin, pharmacy, 'created');
  return pharmacy;
});

export const editPharmacy = atomic(async (context, admin, id, changes) => {
  const before = await lockPharmacy(context.db, id);
  const pharmacy = {...before, ...changes};
  const fields = changedFields(before, changes);
  if (Object.keys(fields).length) {
    await context.db
      .updateTable('pharmacies')
      .set({...changes, importKey: pharmacyKey(pharmacy)})
      .where('id', '=', id)
      .execute()
      .catch(refuseDuplicate);
    await recordPharmacyChange(context, admin, pharmacy, 'edited', {fields});
  }
  return pharmacy;
});
