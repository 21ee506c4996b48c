export const MAX_DISCOUNT_PCT = 90;
// Well above the dearest medicine sold, and within a PostgreSQL integer.
export const MAX_PRICE_CENTS = 2_000_000_000;

export const discountedPriceCents = ({maxPriceCents, discountPct}) =>
  Math.round((maxPriceCents * (100 - discountPct)) / 100);

export const savingCents = (medicine) =>
  medicine.maxPriceCents - discountedPriceCents(medicine);

// One box of each. A medicine that has left the catalogue has no price to add.
export const savedTotals = (medicines) => {
  const sum = (centsOf) =>
    medicines.reduce(
      (total, one) => total + (one.active ? centsOf(one) : 0),
      0,
    );
  return {totalCents: sum(discountedPriceCents), savingCents: sum(savingCents)};
};

// 123456 is "1.234,56". Intl is avoided: its output differs between engines.
export const formatAmount = (cents) =>
  (cents / 100)
    .toFixed(2)
    .replace('.', ',')
    .replace(/\B(?=(\d{3})+,)/g, '.');

export const formatMoney = (cents) => `R$ ${formatAmount(cents)}`;

const AMOUNT_STYLES = [
  /^(\d+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
];

// Cents from reais as people write them: "35", "9,43", "9.43", "R$ 1.234,56".
// Null for anything else, "1.234" included, which reads two ways.
export const readMoney = (text) => {
  const amount = text.trim().replace(/^R\$\s*/i, '');
  const match = AMOUNT_STYLES.map((style) => style.exec(amount)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, reais, fraction = ''] = match;
  const cents = Number(reais.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents <= MAX_PRICE_CENTS ? cents : null;
};
