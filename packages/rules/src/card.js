import {serviceDate} from './dates.js';

// 'valid', 'expired' or 'inactive'. A card is good through its last day.
export const cardStanding = ({status, cardValidUntil}, now) => {
  if (status !== 'active') {
    return 'inactive';
  }
  return cardValidUntil < serviceDate(now) ? 'expired' : 'valid';
};

export const formatCardNumber = (cardNumber) =>
  /^\d+$/.test(cardNumber)
    ? cardNumber.replace(/(\d{4})(?=\d)/g, '$1 ')
    : cardNumber;
