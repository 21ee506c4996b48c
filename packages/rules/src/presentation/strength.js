const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const UNIT = '(?:mcg|mg|g|ui|%)';
const PER = String.raw`(?: ?/ ?(${NUMBER})? ?(ml|g|dose))?`;
const ONE = new RegExp(`^(${NUMBER}) ?(${UNIT})${PER}$`);
// "(50 + 12,5) mg": the unit after the bracket belongs to every amount.
const BRACKETED = /^\(([\d.,+ ]+)\) ?(.+)$/;
const BETWEEN_AMOUNTS = new RegExp(
  String.raw` ?\+ ?| ?/ ?(?=${NUMBER} ?(?:mcg|mg|ui))`,
);
const MILLIGRAMS = {mcg: 0.001, mg: 1, g: 1000};

// Null where the point or comma reads two ways, as in "1.125" or "1,000".
export const readNumber = (text) => {
  if (/^[1-9]\d{0,2}(\.\d{3})*\.\d00$/.test(text)) {
    return Number(text.replaceAll('.', ''));
  }
  const isPlain = /^\d+([.,]\d+)?$/.test(text);
  const mayBeThousands = /^[1-9]\d{0,2}(\.\d{3}|,\d00)$/.test(text);
  return isPlain && !mayBeThousands ? Number(text.replace(',', '.')) : null;
};

const readOne = (text) => {
  const [, amount = '', unit, perAmount = '1', perUnit = null] =
    ONE.exec(text) ?? [];
  const one = {
    amount: readNumber(amount),
    unit,
    perAmount: readNumber(perAmount),
    perUnit,
  };
  return one.amount && one.perAmount ? one : null;
};

// One {amount, unit, perAmount, perUnit} for each ingredient, or null.
export const readStrengths = (text) => {
  const [, amounts, unit] = BRACKETED.exec(text) ?? [];
  const parts = amounts
    ? amounts.split('+').map((amount) => `${amount.trim()} ${unit}`)
    : text.split(BETWEEN_AMOUNTS);
  const strengths = parts.map(readOne);
  // In "5 mg + 2 mg/ml" the first amount may or may not be per ml.
  const agree = strengths.every(
    (one) => one && one.perUnit === strengths[0].perUnit,
  );
  return agree ? strengths : null;
};

// Equal for equal strengths: 1 g and 1.000 mg, or 250 mg/5 ml and 50 mg/ml.
export const strengthKey = ({amount, unit, perAmount, perUnit}) => {
  const size = (amount * (MILLIGRAMS[unit] ?? 1)) / perAmount;
  return `${size.toPrecision(9)}${unit in MILLIGRAMS ? 'mg' : unit}/${perUnit}`;
};
