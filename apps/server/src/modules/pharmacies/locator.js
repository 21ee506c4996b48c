import {cityKey, readState} from '@telehealth/rules/places';
import {
  findByPostcode,
  findInPlace,
  findNearest,
  findTowns,
} from './queries.js';
import {withOpeningStatus} from './view.js';

const STATE_WORD_COUNTS = [1, 2, 3, 4];

// A whole postcode or its first five digits, with or without "CEP".
const typedPostcode = (text) => {
  const digits = text.replace(/^cep:?|[\s.\-–]/gi, '');
  return /^\d{5,8}$/.test(digits) ? digits.padEnd(8, '0') : null;
};

// Each way of reading the text's last words as a state.
const withState = (text) => {
  const words = text.split(/[\s/-]+|(?<=,)\s*/).filter(Boolean);
  return STATE_WORD_COUNTS.map((count) => ({
    name: words.slice(0, -count).join(' '),
    state: readState(words.slice(-count).join(' ')),
  })).filter(({state}) => state);
};

// A name is a town, or a district and its town either way round.
const placesNamed = ({name, state}, ending = '') => {
  const parts = name.split(',').filter(cityKey);
  if (parts.length === 0 || parts.length > 2) {
    return [];
  }
  const orders = parts.length === 1 ? [parts] : [parts.toReversed(), parts];
  return orders.map(([town, district]) => ({
    keyPattern: cityKey(town) + ending,
    district,
    state,
  }));
};

// Likeliest first. "Aracatu BA" is not Araçatuba, yet "sao pa" is on its way to São Paulo.
const readingsOf = (text) => {
  const stated = withState(text);
  return [
    ...[...stated, {name: text}].flatMap((reading) => placesNamed(reading)),
    ...[{name: text}, ...stated].flatMap((reading) =>
      placesNamed(reading, '%'),
    ),
  ];
};

const searchTowns = async (db, text, position, offset) => {
  for (const place of readingsOf(text)) {
    const towns = await findTowns(db, place);
    if (towns.length) {
      const [{total}] = towns;
      const items = await findInPlace(db, place, position, offset);
      return {
        items,
        total,
        nextOffset:
          offset + items.length < total ? offset + items.length : null,
        towns: towns.map(({city, state, count}) => ({city, state, count})),
      };
    }
  }
  return {items: []};
};

const search = async (db, {q, lat, lng, offset}) => {
  const position = lat === undefined ? null : {lat, lng};
  if (!q) {
    return {by: 'position', items: await findNearest(db, position)};
  }
  const postcode = typedPostcode(q);
  return postcode
    ? {by: 'postcode', items: await findByPostcode(db, postcode, position)}
    : {by: 'city', ...(await searchTowns(db, q, position, offset))};
};

export const locatePharmacies = async ({db, clock}, query) => {
  const found = await search(db, query);
  return {
    total: found.items.length,
    nextOffset: null,
    towns: [],
    ...found,
    items: withOpeningStatus(found.items, clock.now()),
  };
};
