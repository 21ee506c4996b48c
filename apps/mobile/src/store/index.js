import {configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  REHYDRATE,
  persistReducer,
  persistStore,
} from 'redux-persist';
import i18n, {applyLanguage} from '../locales';
import {memberQuery} from '../services/account';
import {
  readOfflineQueries,
  keepOfflineQueries,
  restoreOfflineQueries,
} from '../services/offlineQueries';
import {queryClient} from '../services/queries';
import {dropToken, loadToken} from '../services/token';
import {toast} from '../utils/feedback';
import {accountWiped} from './account';
import {SLICES} from './slices';

const FIRST_VERSION = 1;
const saved = {};
const unwritten = new Map();

// redux-persist forgets a write that failed, so it is kept for the next flush.
const write = async (name, state) => {
  unwritten.set(name, state);
  await SLICES[name].storage.setItem(name, state);
  if (unwritten.get(name) === state) {
    unwritten.delete(name);
  }
};

const reducerFor = (name, {module, storage, personal}) => {
  const reducer = (state, action) =>
    module.default(
      personal && accountWiped.match(action) ? undefined : state,
      action,
    );
  if (!storage) {
    return reducer;
  }
  const {migrate, ...options} = module.persistence ?? {};
  return persistReducer(
    {
      version: FIRST_VERSION,
      ...options,
      key: name,
      keyPrefix: '',
      storage: {setItem: (key, state) => write(key, {...state})},
      serialize: false,
      timeout: 0,
      getStoredState: async () => saved[name],
      writeFailHandler: () => toast(i18n.t('startUp.notSaved')),
    },
    reducer,
  );
};

export const store = configureStore({
  reducer: Object.fromEntries(
    Object.entries(SLICES).map(([name, slice]) => [
      name,
      reducerFor(name, slice),
    ]),
  ),
  middleware: (defaults) =>
    defaults({
      immutableCheck: false,
      serializableCheck: {
        ignoredActions: [FLUSH, PERSIST, REHYDRATE],
        warnAfter: Infinity,
      },
    }),
});

export const readSlice = async (name) => {
  const {module, storage} = SLICES[name];
  const {migrate, version = FIRST_VERSION} = module.persistence ?? {};
  const state = (await storage?.getItem(name)) ?? undefined;
  return state && migrate ? migrate(state, version) : state;
};

let persistor = null;
let opening = null;

// redux-persist answers a failed read by saving empty state over it, so it is
// started only once everything has been read.
const open = async () => {
  const [queries] = await Promise.all([
    readOfflineQueries(),
    ...Object.keys(SLICES).map(async (name) => {
      saved[name] = await readSlice(name);
    }),
  ]);
  restoreOfflineQueries(queries);
  // A token with no account beside it was left in the iOS keychain by an
  // earlier install. So a signed-in app always knows its member.
  const known =
    saved.account?.loginId && queryClient.getQueryData(memberQuery.queryKey);
  await (known ? loadToken() : dropToken());
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  keepOfflineQueries();
  applyLanguage(store.getState().preferences.language);
};

// Resolves once the saved state is in the store. If it can't be read, this
// rejects, nothing is written, and the next call tries again.
export const openStore = () => {
  opening ??= open().catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
};

// Resolves once the state as it is now has been written, and rejects if it can't be.
export const flushStore = async () => {
  await persistor.flush();
  await Promise.all([...unwritten].map(([name, state]) => write(name, state)));
};
