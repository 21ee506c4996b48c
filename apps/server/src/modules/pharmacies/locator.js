import {cityKey, readState} from '@telehealth/rules/places';
import {
  findByPostcode,
  findInPlace,
  findNearest,
  findTowns,
} from './queries.js';
import {withOpeningStatus} from './view.js';

const LONGEST_STATE_WORDS = 4;

// A whole postcode or its first five digits, with or without "CEP".
const typedPostcode = (text) => {
  const digits = text.replace(/^cep:?|[\s.\-–]/gi, '');
  return /^\d{5,8}$/.test(digits) ? digits.padEnd(8, '0') : null;
};

// What the text may mean, likeliest first: a town, a town and its state, a
// district and its town either way round, and the start of a town's name.
const readingsOf = (text) => {
  const words = text.split(/[\s/-]+|(?<=,)\s*/).filter(Boolean);
  const wholes = [{name: text}];
  for (
    let size = 1;
    size <= Math.min(LONGEST_STATE_WORDS, words.length - 1);
    size++
  ) {
    const state = readState(words.slice(-size).join(' '));
    if (state) {
      wholes.push({name: words.slice(0, -size).join(' '), state});
    }
  }
  const districts = wholes.flatMap(({name, state}) => {
    const parts = name.split(',').filter(cityKey);
    return parts.length === 2
      ? [
          {district: parts[0], name: parts[1], state},
          {district: parts[1], name: parts[0], state},
        ]
      : [];
  });
  const matching =
    (ending) =>
    ({name, ...place}) =>
      cityKey(name) ? {...place, keyPattern: cityKey(name) + ending} : [];
  return [
    ...[...wholes, ...districts].flatMap(matching('')),
    ...wholes.flatMap(matching('%')),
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
