import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {cityKey} from '@telehealth/rules/places';
import * as fc from 'fast-check';
import {startStandIn} from '../../../testing/standIn.js';

let server;
let member;
before(async () => {
  // A Wednesday: 19:30 in São Paulo and 18:30 in Manaus.
  server = await startStandIn({now: '2027-03-10T22:30:00Z'});
  member = await server.as('member');
});
after(() => server.stop());

const locate = (query) => member.get('/api/pharmacies', query);
const namesIn = ({items}) =>
  items.map(({name}) => name.replace(' (fictícia)', ''));

const addPharmacies = (rows) =>
  server.context.db
    .insertInto('pharmacies')
    .values(
      rows.map((row, index) => ({
        importKey: `${row.city} ${index}`,
        name: `Farmácia ${index}`,
        address: 'Rua A',
        timeZone: 'America/Sao_Paulo',
        ...row,
      })),
    )
    .returningAll()
    .execute();

// By the chord between two points in space, unlike the server's haversine.
const kmBetween = (...places) => {
  const [a, b] = places.map((place) => {
    const [lat, lng] = [place.lat, place.lng].map(
      (degrees) => (degrees * Math.PI) / 180,
    );
    return [
      Math.cos(lat) * Math.cos(lng),
      Math.cos(lat) * Math.sin(lng),
      Math.sin(lat),
    ];
  });
  return (
    2 *
    6371.0088 *
    Math.asin(Math.hypot(...a.map((part, axis) => part - b[axis])) / 2)
  );
};

test('the nearest pharmacies are those of a brute-force search', async () => {
  // In the far south, where a degree east is least like a degree north.
  const around = (spread) => {
    const step = fc
      .integer({min: -1e6, max: 1e6})
      .map((n) => (n / 1e6) * spread);
    return fc
      .tuple(step, step)
      .map(([north, east]) => ({lat: -32 + north, lng: -53 + east}));
  };
  const scatter = (spread, numRuns) =>
    fc.sample(around(spread), {numRuns, unbiased: true});
  const rows = await addPharmacies(
    [...(await scatter(0.05, 600)), ...(await scatter(1, 1400))].map(
      (position, index) => ({
        ...position,
        city: 'Pampa',
        accredited: index % 7 > 0,
      }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(fc.oneof(around(0.1), around(1.5)), async (position) => {
      const distances = new Map(
        rows
          .filter(({accredited}) => accredited)
          .map((row) => [row.id, kmBetween(position, row)]),
      );
      const nearest = [...distances.values()]
        .filter((km) => km <= 20)
        .sort((a, b) => a - b)
        .slice(0, 50);
      const {items} = await locate(position);
      assert.equal(new Set(items.map(({id}) => id)).size, nearest.length);
      // To a hundredth of a millimetre: pharmacies equally far may come in either order.
      items.forEach(({id, distanceKm}, rank) => {
        assert.ok(Math.abs(distances.get(id) - nearest[rank]) < 1e-8);
        assert.ok(Math.abs(distanceKm - nearest[rank]) < 1e-8);
      });
    }),
    {numRuns: 150},
  );
  assert.equal((await locate({lat: -32, lng: -53})).items.length, 50);
});

test('any position on Earth is answered, and anything else is refused', async () => {
  for (const position of [
    {lat: 90, lng: 180},
    {lat: 23.5629, lng: 133.3456},
    {lat: 0, lng: 0},
  ]) {
    assert.deepEqual((await locate(position)).items, []);
  }
  for (const query of [
    {},
    {lat: -23},
    {lat: 91, lng: 0},
    {lat: '', lng: ''},
    {lat: 'x', lng: 1},
    {q: 'a'},
  ]) {
    await assert.rejects(locate(query), {code: 'invalid_input'});
  }
});

test('a city is found however it is typed, with pharmacies that have no coordinates', async () => {
  for (const q of [
    'São Paulo',
    ' SAO  PAULO ',
    'sao paulo - sp',
    'São Paulo/SP',
    'sao pa',
  ]) {
    const names = namesIn(await locate({q}));
    assert.equal(names.length, 7, q);
    assert.ok(
      names.includes('Drogaria Quaresmeira') &&
        !names.includes('Farmácia Antiga'),
    );
  }
  for (const q of ['Atlântida', '%%', '__', 'São Paulo, RJ']) {
    assert.deepEqual((await locate({q})).items, [], q);
  }
});

test('the database and the rules spell a town alike', async () => {
  const [row] = await addPharmacies([{city: 'SANTA BÁRBARA d’Oeste-Açu'}]);
  assert.equal(row.cityKey, cityKey(row.city));
});

test('towns of one name are told apart by state, and a district narrows a city', async () => {
  assert.deepEqual((await locate({q: 'bom jesus'})).towns, [
    {city: 'Bom Jesus', state: 'PI', count: 1},
    {city: 'Bom Jesus', state: 'RS', count: 1},
  ]);
  assert.deepEqual(namesIn(await locate({q: 'Bom Jesus, PI'})), [
    'Farmácia Carnaúba',
  ]);
  assert.deepEqual(namesIn(await locate({q: 'bom jesus rio grande do sul'})), [
    'Farmácia Araucária',
  ]);
  for (const q of ['Pinheiros, São Paulo', 'sao paulo, pinheiros, sp']) {
    assert.deepEqual(namesIn(await locate({q})), ['Farmácia Jequitibá']);
  }
});

test("a state's code is not the end of another town's name", async () => {
  await addPharmacies([
    {city: 'Aracatu', state: 'BA'},
    {city: 'Araçatuba', state: 'SP'},
  ]);
  for (const q of ['Aracatu, BA', 'aracatu ba']) {
    assert.deepEqual((await locate({q})).towns, [
      {city: 'Aracatu', state: 'BA', count: 1},
    ]);
  }
});

test('a city search has no distance limit, and puts the nearest first', async () => {
  const found = await locate({q: 'São Paulo', lat: -22.9, lng: -43.2});
  assert.equal(namesIn(found)[0], 'Botica do Bairro');
  assert.ok(found.items[0].distanceKm > 300);
  assert.equal(found.items.at(-1).distanceKm, null);
});

test('a large city comes in pages that leave nothing out', async () => {
  await addPharmacies(
    Array.from({length: 70}, () => ({city: 'Grande', name: 'Rede'})),
  );
  const first = await locate({q: 'Grande'});
  const second = await locate({q: 'Grande', offset: first.nextOffset});
  assert.deepEqual(
    [first.total, first.items.length, second.nextOffset],
    [70, 50, null],
  );
  assert.equal(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
    70,
  );
});

test('a postcode finds the closest postcodes', async () => {
  for (const q of ['01309-000', 'CEP 01.309-000', '01309']) {
    assert.deepEqual(namesIn(await locate({q})).slice(0, 3), [
      'Farmácia Ipê Amarelo',
      'Farmácia Manacá',
      'Drogaria Sabiá',
    ]);
  }
});

test("open now is judged in the pharmacy's zone, and never guessed", async () => {
  const openNow = async (q) => (await locate({q})).items[0].openNow;
  assert.equal(await openNow('Manaus'), true);
  assert.equal(await openNow('Bom Jesus PI'), false);
  assert.equal(await openNow('Liberdade, São Paulo'), null);
});
