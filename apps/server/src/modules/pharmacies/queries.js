import {
  EARTH_RADIUS_KM,
  MOST_PHARMACIES,
  NEARBY_KM,
} from '@telehealth/rules/geo';
import {fold} from '@telehealth/rules/text';
import {sql} from 'kysely';
import {PHARMACY_COLUMNS} from './view.js';

const RADIUS = sql.lit(EARTH_RADIUS_KM);
const MOST_TOWNS = 12;
// A little under a degree of latitude, so that a box is never too small.
const KM_PER_DEGREE = sql.lit(110);

// Haversine, kept in asin's range; null for a pharmacy without coordinates.
const distanceFrom = ({lat, lng}) =>
  sql`case when lat is not null then 2 * ${RADIUS} * asin(least(1, sqrt(
    sind((lat - ${lat}) / 2) ^ 2 + cosd(lat) * cosd(${lat}) * sind((lng - ${lng}) / 2) ^ 2))) end`;

const accredited = (db) =>
  db.selectFrom('pharmacies').where(sql.ref('accredited'));

const listed = (db, position) =>
  accredited(db)
    .select(PHARMACY_COLUMNS)
    .select((position ? distanceFrom(position) : sql`null`).as('distanceKm'));

export const hasEveryWord = (text) => (eb) =>
  eb.and(
    (fold(text).match(/[a-z0-9]+/g) ?? []).map((word) =>
      eb('searchText', 'like', `%${word}%`),
    ),
  );

// The index orders by degrees, which is not quite by kilometres. Its first 50
// still say how far the true 50 can be, and a box of that size holds them all.
export const findNearest = (db, position) => {
  const {lat, lng} = position;
  const guesses = accredited(db)
    .select(distanceFrom(position).as('km'))
    .where('lat', 'is not', null)
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(MOST_PHARMACIES);
  const box = sql`(
    select box(point(${lng} - reach / narrowing, ${lat} - reach), point(${lng} + reach / narrowing, ${lat} + reach))
    from (
      select least(max(km), ${NEARBY_KM}) / ${KM_PER_DEGREE} as reach, greatest(cosd(${lat}), 0.001) as narrowing
      from ${guesses} as guesses
    ) as bounds)`;
  return listed(db, position)
    .where('lat', 'is not', null)
    .where(sql`point(lng, lat) <@ ${box}`)
    .where(distanceFrom(position), '<=', NEARBY_KM)
    .orderBy('distanceKm')
    .orderBy('id')
    .limit(MOST_PHARMACIES)
    .execute();
};

export const findByPostcode = (db, postcode, position) => {
  const side = (comparison, direction) =>
    listed(db, position)
      .where(sql`postcode <> ''`)
      .where('postcode', comparison, postcode)
      .orderBy('postcode', direction)
      .limit(MOST_PHARMACIES);
  return db
    .selectFrom(
      sql`(${side('>=', 'asc')} union all ${side('<', 'desc')})`.as('sides'),
    )
    .selectAll()
    .orderBy(sql`abs(postcode::integer - ${Number(postcode)})`)
    .orderBy('name')
    .limit(MOST_PHARMACIES)
    .execute();
};

const inPlace =
  ({keyPattern, state, district = ''}) =>
  (eb) =>
    eb.and([
      eb('cityKey', 'like', keyPattern),
      ...(state ? [eb('state', '=', state)] : []),
      hasEveryWord(district)(eb),
    ]);

// The largest first. `total` counts the pharmacies of every matching town.
export const findTowns = (db, place) =>
  accredited(db)
    .select([
      sql`max(city collate "C")`.as('city'),
      'state',
      sql`count(*)`.as('count'),
      sql`(sum(count(*)) over ())::integer`.as('total'),
    ])
    .where(inPlace(place))
    .groupBy(['cityKey', 'state'])
    .orderBy('count', 'desc')
    .orderBy('cityKey')
    .orderBy('state')
    .limit(MOST_TOWNS)
    .execute();

export const findInPlace = (db, place, position, offset) =>
  listed(db, position)
    .where(inPlace(place))
    .orderBy('distanceKm')
    .orderBy('cityKey')
    .orderBy('state')
    .orderBy('searchText')
    .orderBy('id')
    .offset(offset)
    .limit(MOST_PHARMACIES)
    .execute();
