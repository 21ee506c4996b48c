import {randomBytes} from 'node:crypto';
import {notFound, refuseOn} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {setDuty} from '../desk/duty.js';
import {revokeLogin} from './logins.js';
import {hashPassword} from './passwords.js';
import {newTotp} from './totp.js';

const grantLogin = async ({db, clock, secrets}, {id, email}) => {
  const password = randomBytes(12).toString('base64url');
  const totp = newTotp(email);
  await db
    .insertInto('logins')
    .values({
      staffId: id,
      passwordHash: await hashPassword(password),
      totpSecret: secrets.seal(totp.secret.base32),
      createdAt: clock.now(),
    })
    .execute();
  return {id, password, totp};
};

const findStaff = (db, email) =>
  db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', email)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);

export const addStaff = atomic(async (context, person) => {
  const staff = await context.db
    .insertInto('staff')
    .values(person)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseOn({staff_email_key: 'staff_email_taken'}));
  return grantLogin(context, staff);
});

export const resetStaff = atomic(async (context, email) => {
  const staff = await findStaff(context.db, email);
  await revokeLogin(context, {staffId: staff.id});
  return grantLogin(context, staff);
});

export const removeStaff = atomic(async (context, email) => {
  const {db, clock, reactions} = context;
  const staff = await findStaff(db, email);
  await revokeLogin(context, {staffId: staff.id});
  await db
    .updateTable('staff')
    .set({removedAt: clock.now()})
    .where('id', '=', staff.id)
    .execute();
  await reactions.run('staff.removed', context, staff);
  await setDuty(context, staff, false);
});
