export const REVERSAL_DAYS = 30;
export const MOST_PACKS = 99;

const sum = (items, centsOf) =>
  items.reduce((total, item) => total + item.quantity * centsOf(item), 0);

export const saleTotals = (items) => {
  const totalCents = sum(items, (item) => item.discountedPriceCents);
  return {
    totalCents,
    savedCents: sum(items, (item) => item.maxPriceCents) - totalCents,
  };
};

// What a member and a clerk read out to each other to find one sale.
export const saleCode = (id) => id.slice(0, 6).toUpperCase();
