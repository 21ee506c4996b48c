import {cardStanding} from '@telehealth/rules/card';
import {MINUTE} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {readCardNumber} from '@telehealth/rules/schemas/members';
import {limitRate} from '../accounts/throttle.js';

// Enough for a busy till, and too few to harvest names by counting upwards.
export const LOOK_UPS_ALLOWED = {max: 60, windowMs: 10 * MINUTE};

export const describeCounter = async ({db}, {pharmacyId, label}) => ({
  label,
  pharmacy: await db
    .selectFrom('pharmacies')
    .select(['name', 'city', 'state', 'accredited'])
    .where('id', '=', pharmacyId)
    .executeTakeFirst(),
});

// Call it outside a transaction, so that a refused look-up still counts.
export const lookUpCard = async (context, counter, cardNumber) => {
  const {pharmacy} = await describeCounter(context, counter);
  if (!pharmacy.accredited) {
    throw new Problem('pharmacy_not_accredited');
  }
  await limitRate(context, {key: `counter ${counter.id}`, ...LOOK_UPS_ALLOWED});
  const member = await context.db
    .selectFrom('members')
    .select(['id', 'name', 'status', 'cardNumber', 'cardValidUntil'])
    .where('cardNumber', '=', readCardNumber(cardNumber) ?? '')
    .executeTakeFirstOrThrow(() => new Problem('card_unknown'));
  return {...member, standing: cardStanding(member, context.clock.now())};
};

export const checkCard = async (context, counter, typed) => {
  const {standing, name, cardNumber, cardValidUntil} = await lookUpCard(
    context,
    counter,
    typed.cardNumber,
  );
  return {standing, name, cardNumber, cardValidUntil};
};
