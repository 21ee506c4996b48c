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
import {optionalText, readWith, requiredText} from './fields.js';

const oneLine = (schema) =>
  schema.transform((text) => text.replace(/\s+/g, ' '));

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
