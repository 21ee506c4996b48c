import {
  act,
  cleanup,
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

// Nothing waits to be retried or collected, so no timer outlives a test.
queryClient.setDefaultOptions({
  queries: {retry: false, gcTime: Infinity},
  mutations: {...queryClient.getDefaultOptions().mutations, gcTime: Infinity},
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

// One element inside the app's providers, with no navigation.
export const renderPart = (element) => render(<App>{element}</App>);
