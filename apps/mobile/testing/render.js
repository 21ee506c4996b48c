import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../App';
import {wipeAreas} from '../src/areas';
import {serverAnswers} from '../src/services/connection';
import {queryClient} from '../src/services/queries';
import {openStore} from '../src/store';
import {endSignIn, startSignIn} from '../src/store/account/actions';
import {currentDialog, currentToast} from '../src/utils/feedback';
import {navigationRef} from '../src/utils/navigation';
import {MEMBER, server} from './server';

// A screen's modules are compiled when it first opens.
configure({asyncUtilTimeout: 30_000});

// Nothing waits to be retried or collected, so no timer outlives a test.
queryClient.setDefaultOptions({
  queries: {retry: false, gcTime: Infinity},
  mutations: {...queryClient.getDefaultOptions().mutations, gcTime: Infinity},
});

// The whole app updates on its own timers and promises, as it does on a phone,
// so tests wait for what appears instead of wrapping each update in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await openStore();
  await endSignIn(wipeAreas);
  queryClient.clear();
  serverAnswers.set(true);
  currentDialog.set(null);
  currentToast.set(null);
});

export const openRoute = (route, params) =>
  act(async () => navigationRef.navigate(route, params));

export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
};

// fillIn({CPF: '529…'}) types into each field, by its label.
export const fillIn = async (texts) => {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
};

export const expectText = async (text) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

// The whole app, signed in as MEMBER with the changes in `member` (null stays
// signed out), and on `route` if one is given.
export const renderApp = async ({member = {}, route, params} = {}) => {
  await openStore();
  if (member) {
    server.on('GET /api/me', {...MEMBER, ...member});
    await startSignIn('test-token', wipeAreas);
  }
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await openRoute(route, params);
  }
  return screen;
};
