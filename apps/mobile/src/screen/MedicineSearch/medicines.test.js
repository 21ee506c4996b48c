import {act, fireEvent, screen} from '@testing-library/react-native';
import {Problem} from '@telehealth/rules/problems';
import {openRoute, renderApp} from '../../../testing/render';
import {MEDICINE as LOSARTAN} from '../../../testing/samples';
import {CARD, server} from '../../../testing/server';
import {ROUTES} from '../../variables/routes';

const SEARCH = 'GET /api/medicines';
const page = (items, more) => ({
  items,
  total: items.length,
  nextOffset: null,
  ...more,
});
const savedList = (items) => ({
  items,
  totalCents: 3500 * items.length,
  savingCents: 0,
  checkedAt: CARD.checkedAt,
});

const type = (text) =>
  fireEvent.changeText(
    screen.getByLabelText('Name, ingredient or barcode'),
    text,
  );
const press = async (name) => {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
};
const openSearch = (query) =>
  renderApp({route: ROUTES.MEDICINE_SEARCH, params: {query}});
const openDetail = () =>
  renderApp({route: ROUTES.MEDICINE, params: {id: LOSARTAN.id}});

beforeEach(() => {
  server.on(SEARCH, page([LOSARTAN]));
  server.on('GET /api/medicines/losartan', LOSARTAN);
  server.on('GET /api/medicines/losartan/cheaper', {
    items: [],
    comparable: false,
  });
  server.on('GET /api/saved-medicines', savedList([]));
});

test('searches once typing pauses, from two characters, and remembers what was opened', async () => {
  await openSearch();
  ['l', 'lo', 'losar '].forEach(type);
  await press(/50 mg, 30 coated tablets/);
  expect(server.sentTo(SEARCH).map(({params}) => params.q)).toEqual(['losar']);

  await press('Back');
  await press('Clear the search');
  expect(screen.getByRole('button', {name: 'losar'})).toBeTruthy();
});

test('a near match is marked, and nonsense finds nothing', async () => {
  server.on(SEARCH, ({params}) =>
    page(params.q === 'lozartana' ? [{...LOSARTAN, nearMatch: true}] : []),
  );
  await openSearch('lozartana');
  expect(await screen.findByText('Near match')).toBeTruthy();
  type('xyzqwk');
  expect(
    await screen.findByText('No registered medicine matches'),
  ).toBeTruthy();
});

test('the next page joins the first', async () => {
  const second = {...LOSARTAN, id: 'second', name: 'Loratadina'};
  server.on(SEARCH, ({params}) =>
    params.offset
      ? page([second])
      : page([LOSARTAN], {total: 2, nextOffset: 1}),
  );
  await openSearch('lo');
  await press('Show more');
  expect(await screen.findByText('Loratadina')).toBeTruthy();
  expect(screen.getByText(LOSARTAN.name)).toBeTruthy();
});

test('the last results never stand in for a search that failed', async () => {
  await openSearch('losartana');
  await screen.findByText(LOSARTAN.name);
  server.reachable = false;
  type('dipirona');
  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.queryByText(LOSARTAN.name)).toBeNull();
});

test('the detail gives the price, saving, unit price and date', async () => {
  await openDetail();
  for (const text of [
    'R$ 35,00',
    'You save R$ 15,00',
    /R\$ 1,17 each/,
    'Price list of 01/01/2027',
    /cannot compare/,
  ]) {
    expect(await screen.findByText(text)).toBeTruthy();
  }
});

test('an inactive member is told that the discount does not apply', async () => {
  server.on('GET /api/card', {...CARD, status: 'suspended'});
  await openDetail();
  expect(await screen.findByText('Membership inactive')).toBeTruthy();
});

test('a refused save says why, and a saved medicine shows beside the card offline', async () => {
  server.on(
    'PUT /api/saved-medicines/losartan',
    new Problem('saved_medicines_full', {details: {limit: 100}}),
  );
  await openDetail();
  await press('Save to My medicines');
  expect(await screen.findByText(/up to 100 medicines/)).toBeTruthy();

  server.on('PUT /api/saved-medicines/losartan', savedList([LOSARTAN]));
  await press('Save to My medicines');
  await screen.findByText('Saved');
  server.reachable = false;
  await openRoute(ROUTES.CARD);
  expect(await screen.findByText('Total for one box of each')).toBeTruthy();
});
