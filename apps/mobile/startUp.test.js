import {DOCUMENT, NEWS_ITEM} from './testing/samples';
import {CARD} from './testing/server';

const HEAVY_LIBRARIES = [
  'react-native-webrtc',
  'react-native-pdf',
  'react-native-maps',
  'react-native-video',
  'react-native-gifted-chat',
];

// Starts from index.js, with new modules on the same phone.
const launch = (adapterFor) => {
  jest.resetModules();
  const evaluated = [];
  HEAVY_LIBRARIES.forEach((name) =>
    jest.doMock(name, () => {
      evaluated.push(name);
      return {};
    }),
  );
  jest.doMock('react-native-get-random-values', () => ({}));
  const registerRootComponent = jest.fn();
  jest.doMock('expo', () => ({registerRootComponent}));

  const {server} = require('./testing/server');
  server.reset();
  server.on('GET /api/news', {items: [NEWS_ITEM]});
  server.on('GET /api/documents', {items: [DOCUMENT]});
  require('axios').defaults.adapter = adapterFor(server);
  const {queryClient} = require('./src/services/queries');
  queryClient.setDefaultOptions({queries: {retry: false, gcTime: Infinity}});
  require('./index');
  const [[App]] = registerRootComponent.mock.calls;
  const library = require('@testing-library/react-native/pure');
  library.configure({asyncUtilTimeout: 30_000});
  return {
    ...library,
    evaluated,
    view: library.render(require('react').createElement(App)),
  };
};

const openCard = async ({view, fireEvent}) => {
  await view.findByText('Hello, Maria');
  await view.findByText(NEWS_ITEM.title);
  fireEvent.press(view.getByText('Member card'));
  await view.findByText('7001 0002 0003 0004');
};

test('Home, the card and the documents open from the cache before any response, with no heavy library', async () => {
  const first = launch((server) => server.adapter);
  first.fireEvent.changeText(
    await first.view.findByLabelText('CPF or e-mail'),
    'member@example.com',
  );
  first.fireEvent.changeText(
    first.view.getByLabelText('Password'),
    'a-password',
  );
  first.fireEvent.press(first.view.getByText('Sign in'));
  await openCard(first);
  first.view.unmount();

  const neverAnswers = launch(() => () => new Promise(() => {}));
  await openCard(neverAnswers);
  neverAnswers.view.unmount();

  const unreachable = launch(
    () => () => Promise.reject(new Error('Network Error')),
  );
  await openCard(unreachable);
  await unreachable.view.findByText('Network unavailable');
  expect(unreachable.view.getByText(CARD.planName)).toBeTruthy();
  // The documents' screen was never opened while there was a network.
  await unreachable.act(async () =>
    require('./src/utils/navigation').openScreen('Documents'),
  );
  await unreachable.view.findByText(DOCUMENT.title);
  unreachable.view.unmount();

  expect(
    [first, neverAnswers, unreachable].flatMap(({evaluated}) => evaluated),
  ).toEqual([]);
});
