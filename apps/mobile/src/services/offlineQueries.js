import {hydrate} from '@tanstack/react-query';
import {
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import {KEEP_OFFLINE, queryClient} from './queries';
import {accountVault} from './vault';

const ITEM = 'queries';
// Raise it when a kept answer changes shape: the old ones are then dropped,
// and the member signs in again.
const VERSION = '1';

let lastSaved = null;

// What is kept is the last good answer, even while its refresh is failing.
const asSettled = ({state, ...query}) => ({
  ...query,
  state: {...state, status: 'success', error: null, fetchFailureReason: null},
});

const persistClient = async ({buster, clientState: {queries}}) => {
  const contents = queries.flatMap(({queryHash, state}) => [
    queryHash,
    state.data,
  ]);
  if (
    lastSaved?.length === contents.length &&
    contents.every((part, index) => part === lastSaved[index])
  ) {
    return;
  }
  lastSaved = contents;
  try {
    await accountVault.setItem(ITEM, {buster, queries: queries.map(asSettled)});
  } catch (error) {
    lastSaved = null;
    throw error;
  }
};

const persistence = {
  queryClient,
  persister: {persistClient},
  buster: VERSION,
  dehydrateOptions: {
    shouldDehydrateQuery: ({meta, state}) =>
      meta?.offline && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export const readOfflineQueries = () => accountVault.getItem(ITEM);

export const restoreOfflineQueries = (saved) => {
  if (saved?.buster === VERSION) {
    hydrate(queryClient, saved, {defaultOptions: {queries: KEEP_OFFLINE}});
  }
};

export const keepOfflineQueries = () =>
  persistQueryClientSubscribe(persistence);

export const saveOfflineQueries = () => {
  lastSaved = null;
  return persistQueryClientSave(persistence);
};
