import {formatCalendarDate, isCalendarDate} from '@telehealth/rules/dates';
import {formatMoney} from '@telehealth/rules/money';
import i18next from 'i18next';

const FORMATS = {
  maxPriceCents: formatMoney,
  discountPct: (pct) => `${pct}%`,
  status: (status) => i18next.t(`common.statuses.${status}`),
};

// The value of a member's, medicine's or pharmacy's field, as people read it.
export const describeValue = (field, value) => {
  if (typeof value === 'boolean') {
    return i18next.t(value ? 'common.yes' : 'common.no');
  }
  const text = [value].flat().join(', ');
  if (!text) {
    return '—';
  }
  return (
    FORMATS[field]?.(value) ??
    (isCalendarDate(text) ? formatCalendarDate(text) : text)
  );
};

// Only what was edited is sent, so that a colleague's edit or an import meanwhile stands.
export const editsTo = (stored, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => String(value) !== String(stored[field]),
    ),
  );

// A select's choices, each labelled by its text under the key `texts`.
export const choicesOf = (texts, values) =>
  values.map((value) => ({value, label: i18next.t(`${texts}.${value}`)}));
