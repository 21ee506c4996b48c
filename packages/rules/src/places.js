import {formatCnpj as maskCnpj} from '@brazilian-utils/brazilian-utils/format-cnpj';
import {getStates} from '@brazilian-utils/brazilian-utils/get-states';
import {getTimezoneByState} from '@brazilian-utils/brazilian-utils/get-timezone-by-state';
import {isValidCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import {fold} from './text.js';

export const STATES = getStates().map(({code, name}) => ({code, name}));

// One zone for each of Brazil's four offsets comes first, for pickers.
export const TIME_ZONES = [
  ...new Set([
    'America/Noronha',
    'America/Sao_Paulo',
    'America/Manaus',
    'America/Rio_Branco',
    ...STATES.map(({code}) => getTimezoneByState(code)),
    'America/Eirunepe',
    'America/Santarem',
  ]),
];

// Where each state's postcodes begin, by their first three digits.
const POSTCODE_STARTS = (
  '010SP 200RJ 290ES 300MG 400BA 490SE 500PE 570AL 580PB 590RN 600CE 640PI ' +
  '650MA 660PA 689AP 690AM 693RR 694AM 699AC 700DF 728GO 730DF 737GO 768RO ' +
  '770TO 780MT 789RO 790MS 800PR 880SC 900RS'
).split(' ');

// "Santa Bárbara d'Oeste" and "SANTA BARBARA DOESTE" are one town.
export const cityKey = (city) => fold(city).replace(/[^a-z0-9]/g, '');

export const townOf = ({city, state}) => (state ? `${city}, ${state}` : city);

// A state's code, from its code or its name; null if it is neither.
export const readState = (text) =>
  STATES.find(({code, name}) => [code, name].map(fold).includes(fold(text)))
    ?.code ?? null;

export const stateOfPostcode = (postcode) =>
  POSTCODE_STARTS.findLast(
    (start) => start.slice(0, 3) <= postcode.slice(0, 3),
  )?.slice(3) ?? '';

export const timeZoneOf = ({state, city}) =>
  cityKey(city) === 'fernandodenoronha'
    ? 'America/Noronha'
    : (getTimezoneByState(state) ?? 'America/Sao_Paulo');

// Seven digits are a postcode whose leading zero a spreadsheet dropped.
export const readPostcode = (text) => {
  const digits = text.replace(/[\s.\-–]/g, '');
  const postcode = digits.padStart(8, '0');
  return /^\d{7,8}$/.test(digits) && stateOfPostcode(postcode)
    ? postcode
    : null;
};

export const formatPostcode = (postcode) =>
  postcode.replace(/^(\d{5})(\d{3})$/, '$1-$2');

// Takes the alphanumeric CNPJ too, and mends leading zeros as above.
export const readCnpj = (text) => {
  const typed = text.replace(/[\s.\-–/]/g, '').toUpperCase();
  const cnpj = /^\d{9,13}$/.test(typed) ? typed.padStart(14, '0') : typed;
  return /^[0-9A-Z]{12}\d{2}$/.test(cnpj) && isValidCnpj(cnpj, {version: 2})
    ? cnpj
    : null;
};

export const formatCnpj = (cnpj) => maskCnpj(cnpj, {version: 2});
