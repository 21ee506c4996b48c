import {formatMoney} from '@telehealth/rules/money';
import {describePresentation, unitPrice} from '@telehealth/rules/presentation';
import i18n from '../locales';

export const presentationOf = ({presentation}) =>
  describePresentation(presentation, i18n.language);

// "R$ 1,17 each" or "R$ 0,43 per ml"; null if the pack's size can't be read.
export const unitPriceText = (medicine) => {
  const price = unitPrice(medicine);
  if (!price) {
    return null;
  }
  const cents = Math.round(price.cents);
  return i18n.t(`medicines.per.${price.unit}`, {
    price: cents > 0 ? formatMoney(cents) : `< ${formatMoney(1)}`,
  });
};

// Any larger, and a name as long as Hidroclorotiazida breaks across lines.
export const NAME_MAX_SCALE = 1.6;
