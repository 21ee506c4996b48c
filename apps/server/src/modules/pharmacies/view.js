import {readOpeningHours} from '@telehealth/rules/hours/read';
import {openingStatus, wallClock} from '@telehealth/rules/hours/status';
import {pharmacyFields} from '@telehealth/rules/schemas/pharmacies';
import {LRUCache} from 'lru-cache';

export const PHARMACY_COLUMNS = ['id', ...Object.keys(pharmacyFields)];

const understood = new LRUCache({
  max: 10_000,
  memoMethod: (text) => readOpeningHours(text) ?? false,
});

// Adds `openNow` and `nextChange`, both null where the hours are not understood.
export const withOpeningStatus = (pharmacies, now) => {
  const clocks = {};
  return pharmacies.map((pharmacy) => {
    const hours = understood.memo(pharmacy.openingHours);
    if (!hours) {
      return {...pharmacy, openNow: null, nextChange: null};
    }
    const zone = hours.timeZone ?? pharmacy.timeZone;
    clocks[zone] ??= wallClock(now, zone);
    return {...pharmacy, ...openingStatus(hours.schedule, clocks[zone])};
  });
};
