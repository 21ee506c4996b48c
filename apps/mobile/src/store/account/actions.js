import {Problem} from '@telehealth/rules/problems';
import {endToken} from '../../services/endedToken';
import {flushStore, store} from '..';
import {
  configQuery,
  fetchTokenHolder,
  memberQuery,
} from '../../services/account';
import {saveOfflineQueries} from '../../services/offlineQueries';
import {queryClient} from '../../services/queries';
import {dropToken, keepToken, token} from '../../services/token';
import {accountVault} from '../../services/vault';
import {accountOpened, accountWiped} from '.';

// `wipeAreas` removes what the areas keep outside the store, such as files.
const wipeAccount = async (wipeAreas) => {
  store.dispatch(accountWiped());
  // The config stays: Sign-in shows the 24h number with no network.
  queryClient.removeQueries({
    predicate: ({queryKey}) => queryKey[0] !== configQuery.queryKey[0],
  });
  // A full disk must not stop the wipe.
  await flushStore().catch(() => {});
  await accountVault.clear();
  await saveOfflineQueries();
  await wipeAreas();
};

export const startSignIn = async (newToken, wipeAreas) => {
  const member = await fetchTokenHolder(newToken);
  if (member.role !== 'member') {
    endToken(newToken);
    throw new Problem('members_only');
  }
  const {loginId} = store.getState().account;
  if (loginId && loginId !== member.loginId) {
    await wipeAccount(wipeAreas);
  }
  queryClient
    .getQueryCache()
    .build(queryClient, queryClient.defaultQueryOptions(memberQuery))
    .setData(member);
  store.dispatch(accountOpened(member.loginId));
  await Promise.all([flushStore(), saveOfflineQueries()]);
  await keepToken(newToken);
};

// `lastRequest` is one that is on its way and still needs the token. The phone
// is wiped without waiting for it.
export const endSignIn = async (wipeAreas, lastRequest) => {
  const ending = token.get();
  Promise.resolve(lastRequest).then(() => ending && endToken(ending));
  try {
    await dropToken();
  } finally {
    await wipeAccount(wipeAreas);
  }
};
