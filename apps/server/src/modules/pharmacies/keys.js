import {randomBytes} from 'node:crypto';
import {atomic} from '../../database/transaction.js';
import {hashToken} from '../accounts/actors.js';
import {lockPharmacy, recordPharmacyChange} from './admin.js';

const KEY_COLUMNS = ['id', 'label', 'createdAt', 'revokedAt'];

// 96 random bits, in groups that can be read out over the phone.
const newKey = () =>
  randomBytes(12).toString('hex').toUpperCase().match(/.{4}/g).join('-');

export const loadCounter = async (db, tokenHash) => {
  const key = await db
    .selectFrom('counterKeys')
    .select(['id', 'pharmacyId', 'label'])
    .where('hash', '=', tokenHash)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return key ? {...key, role: 'counter'} : null;
};

export const listKeys = async ({db}, pharmacyId) => ({
  items: await db
    .selectFrom('counterKeys')
    .select(KEY_COLUMNS)
    .where('pharmacyId', '=', pharmacyId)
    .orderBy('revokedAt', 'desc')
    .orderBy('createdAt', 'desc')
    .execute(),
});

// Only the key's hash is kept, so this answer is the one chance to copy it.
export const issueKey = atomic(
  async (context, admin, pharmacyId, {label, key = newKey()}) => {
    const {db, clock} = context;
    const pharmacy = await lockPharmacy(db, pharmacyId);
    const issued = await db
      .insertInto('counterKeys')
      .values({pharmacyId, label, hash: hashToken(key), createdAt: clock.now()})
      .returning(KEY_COLUMNS)
      .executeTakeFirst();
    await recordPharmacyChange(context, admin, pharmacy, 'keyIssued', {label});
    return {...issued, key};
  },
);

export const revokeKey = atomic(async (context, admin, {id, keyId}) => {
  const {db, clock, actors} = context;
  const pharmacy = await lockPharmacy(db, id);
  const revoked = await db
    .updateTable('counterKeys')
    .set({revokedAt: clock.now()})
    .where('id', '=', keyId)
    .where('pharmacyId', '=', id)
    .where('revokedAt', 'is', null)
    .returning('label')
    .executeTakeFirst();
  if (revoked) {
    await recordPharmacyChange(context, admin, pharmacy, 'keyRevoked', revoked);
    actors.changed([keyId]);
  }
});
