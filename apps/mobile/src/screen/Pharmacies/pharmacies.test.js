/* global process */
import {location} from '@react-native-community/geolocation';
import {focusManager} from '@tanstack/react-query';
import {MINUTE} from '@telehealth/rules/dates';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {permissions, resetPermissions} from 'react-native-permissions';
import {renderApp} from '../../../testing/render';
import {server} from '../../../testing/server';
import {queryClient} from '../../services/queries';
import {ROUTES} from '../../variables/routes';

const LOCATOR = 'GET /api/pharmacies';
const REFUSED = {
  ACCESS_FINE_LOCATION: false,
  ACCESS_COARSE_LOCATION: false,
  LOCATION_WHEN_IN_USE: false,
};

const pharmacy = (name, fields) => ({
  id: name,
  name,
  address: 'Rua A, 1',
  neighborhood: '',
  city: 'Recife',
  state: 'PE',
  postcode: '',
  phone: '',
  lat: -8.05,
  lng: -34.9,
  distanceKm: 0.42,
  openingHours: '24/7',
  openNow: true,
  nextChange: null,
  ...fields,
});
const ITEMS = [
  pharmacy('Aurora'),
  pharmacy('Boa Vista', {
    lat: -8.06,
    distanceKm: 1.26,
    openingHours: 'Mo-Fr 08:00-18:00',
    openNow: false,
    nextChange: {inDays: 2, weekday: 0, time: '08:00'},
  }),
  pharmacy('Capibaribe', {
    lat: null,
    lng: null,
    distanceKm: null,
    openingHours: 'A combinar',
    openNow: null,
  }),
];
const page = (items, fields) => ({
  by: 'city',
  items,
  total: items.length,
  nextOffset: null,
  towns: [],
  ...fields,
});

const openLocator = () => renderApp({route: ROUTES.PHARMACIES});
const search = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('City or postcode'), text);

beforeEach(() => {
  resetPermissions();
  location.coords = {latitude: -8.0512345, longitude: -34.9012345};
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;
  server.on(LOCATOR, page(ITEMS));
});

test('an approximate position lists distance and status, and unclear hours as written', async () => {
  resetPermissions({ACCESS_FINE_LOCATION: false});
  await openLocator();
  for (const text of [
    '420 m',
    '1.3 km',
    'Open now',
    '24 hours',
    'Closed',
    'Opens Monday at 08:00',
    'A combinar',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(server.sentTo(LOCATOR)[0].params).toMatchObject({
    lat: -8.0512,
    lng: -34.9012,
  });
  expect(location.configuration).toMatchObject({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  fireEvent.press(screen.getByText('Only open'));
  expect(screen.getByText('1 open of 3 listed')).toBeOnTheScreen();
  expect(screen.queryByText(/Boa Vista/)).toBeNull();
});

test('a refusal is not asked again, and allowing it in Settings takes effect on return', async () => {
  resetPermissions(REFUSED);
  await openLocator();
  await screen.findByText('Open Settings');
  const asked = permissions.dialogs.length;
  Object.keys(REFUSED).forEach(
    (name) => (permissions.statuses[name] = 'granted'),
  );
  act(() =>
    [false, true].forEach((focused) => focusManager.setFocused(focused)),
  );
  expect(await screen.findByText('1. Aurora')).toBeOnTheScreen();
  expect(permissions.dialogs).toHaveLength(asked);
});

test('with location switched off a city still works, page by page', async () => {
  location.coords = null;
  server.on(LOCATOR, ({params}) =>
    params.offset
      ? page(ITEMS.slice(2))
      : page(ITEMS.slice(0, 2), {nextOffset: 2}),
  );
  await openLocator();
  await screen.findByText('We could not find where you are');
  await search('recife');
  fireEvent.press(await screen.findByText('Show more', {}, {timeout: 5000}));
  expect(await screen.findByText('Capibaribe')).toBeOnTheScreen();
  expect(server.sentTo(LOCATOR).map(({params}) => params)).toEqual([
    {q: 'recife', offset: 0},
    {q: 'recife', offset: 2},
  ]);
});

test('"Only open" reaches the open pharmacies of later pages', async () => {
  const closed = (name) => pharmacy(name, {openNow: false});
  const pages = [closed('Derby'), closed('Espinheiro'), pharmacy('Aurora')];
  server.on(LOCATOR, ({params: {offset}}) =>
    page([pages[offset]], {nextOffset: offset < 2 ? offset + 1 : null}),
  );
  await openLocator();
  fireEvent.press(await screen.findByText('Only open'));
  expect(await screen.findByText('1. Aurora')).toBeOnTheScreen();
  expect(screen.getByText('1 open of 3 listed')).toBeOnTheScreen();
});

test('a tap opens directions, by address when there are no coordinates', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openLocator();
  fireEvent.press(await screen.findByText('1. Aurora'));
  fireEvent.press(screen.getByText('Capibaribe'));
  const mapsApp = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  expect(openURL.mock.calls.map(([url]) => decodeURIComponent(url))).toEqual([
    `${mapsApp}-8.05,-34.9`,
    `${mapsApp}Rua A, 1, Recife, PE`,
  ]);
});

test.each([
  ['', Platform.OS === 'ios'],
  ['YOUR_KEY_HERE', Platform.OS === 'ios'],
  [`AIza${'x'.repeat(35)}`, true],
])('with the Google key "%s", a street map is %s', async (key, mounted) => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = key;
  await openLocator();
  expect(
    await screen.findByLabelText('Map of the pharmacies listed below'),
  ).toBeOnTheScreen();
  expect(screen.queryAllByTestId('marker')).toHaveLength(mounted ? 2 : 0);
});

test('an old answer keeps its addresses and loses its "Open now"', async () => {
  await openLocator();
  await screen.findByText('Open now');
  await act(async () => {
    queryClient.setQueriesData({queryKey: ['pharmacies']}, (data) => data, {
      updatedAt: Date.now() - 6 * MINUTE,
    });
    await new Promise((resolve) => setTimeout(resolve));
  });
  expect(screen.queryByText('Open now')).toBeNull();
  expect(screen.getByText('1. Aurora')).toBeOnTheScreen();
});
