import {z} from 'zod';
import {
  TIME_ZONES,
  readCnpj,
  readPostcode,
  readState,
  stateOfPostcode,
  timeZoneOf,
} from '../places.js';
import {fold} from '../text.js';
import {
  offset,
  oneLine,
  optionalText,
  readWith,
  requiredText,
} from './fields.js';

// A field that may be left out or blank, and then holds `blank`.
const orBlank = (schema, blank) =>
  z
    .preprocess(
      (value) => String(value ?? '').trim() || undefined,
      schema.optional(),
    )
    .transform((value) => value ?? blank);

// Brazil's bounds, which also catch a swapped latitude and longitude.
const degrees = (least, most, problemCode) =>
  readWith((text) => {
    const value = Number(text.replace(',', '.').replace('−', '-'));
    return value >= least && value <= most ? value : null;
  }, problemCode);

const readTimeZone = (text) =>
  TIME_ZONES.find((zone) => fold(zone) === fold(text)) ?? null;

export const pharmacyFields = {
  cnpj: orBlank(readWith(readCnpj, 'cnpj_invalid'), null),
  name: oneLine(requiredText(200)),
  address: oneLine(requiredText(300)),
  neighborhood: orBlank(oneLine(optionalText(100)), ''),
  city: oneLine(requiredText(100)),
  state: orBlank(readWith(readState, 'state_invalid'), ''),
  postcode: orBlank(readWith(readPostcode, 'postcode_invalid'), ''),
  phone: orBlank(oneLine(optionalText(40)), ''),
  lat: orBlank(degrees(-34, 6, 'latitude_invalid'), null),
  lng: orBlank(degrees(-74.5, -28, 'longitude_invalid'), null),
  timeZone: orBlank(readWith(readTimeZone, 'time_zone_invalid'), ''),
  openingHours: orBlank(optionalText(500), ''),
  accredited: z.boolean('field_invalid').default(true),
};

// What an import matches on: the CNPJ, or else the name and address.
export const pharmacyKey = ({cnpj, name, address, city}) =>
  cnpj ?? [name, address, city].map(fold).join('|');

// A blank state follows from the postcode, and a blank zone from the state.
export const pharmacyInput = z
  .object(pharmacyFields)
  .check(({value, issues}) => {
    if ((value.lat === null) !== (value.lng === null)) {
      issues.push({
        code: 'custom',
        input: value,
        path: [value.lat === null ? 'lat' : 'lng'],
        message: 'coordinates_incomplete',
      });
    }
  })
  .transform((pharmacy) => {
    const state = pharmacy.state || stateOfPostcode(pharmacy.postcode);
    const timeZone = pharmacy.timeZone || timeZoneOf({...pharmacy, state});
    return {...pharmacy, state, timeZone};
  });

const coordinate = (limit) =>
  readWith(
    (text) => (Math.abs(Number(text)) <= limit ? Number(text) : null),
    'field_invalid',
  ).optional();

export const placeText = requiredText(100).refine(
  (text) => text.length >= 2,
  'place_too_short',
);

export const locatorQuery = z
  .object({
    q: placeText.optional(),
    lat: coordinate(90),
    lng: coordinate(180),
    offset,
  })
  .refine(({lat, lng}) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'coordinates_incomplete',
  })
  .refine(({q, lat}) => q !== undefined || lat !== undefined, {
    path: ['q'],
    message: 'field_required',
  });

export const PHARMACY_PAGE_SIZE = 25;
export const PHARMACY_FILTERS = [
  'accredited',
  'notAccredited',
  'noCoordinates',
];
export const pharmacyListQuery = z.object({
  q: optionalText(100).default(''),
  only: z.enum(PHARMACY_FILTERS).optional(),
  offset,
});
export const accreditationInput = z.object({accredited: z.boolean()});
export const counterKeyInput = z.object({label: requiredText(60)});
