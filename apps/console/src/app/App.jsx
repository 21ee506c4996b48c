import {useSyncExternalStore} from 'react';
import {HashRouter} from 'react-router';
import {QueryState} from '../components/QueryState.jsx';
import {TopBar} from '../components/TopBar.jsx';
import {useMeQuery} from '../hooks/useMe.js';
import {SignInPage} from '../pages/signIn/SignInPage.jsx';
import {getToken, watchToken} from '../services/signIn.js';
import {Shell} from './Shell.jsx';

const SignedIn = () => {
  const query = useMeQuery();
  return (
    <>
      {!query.data && <TopBar />}
      <QueryState query={query}>
        {() => (
          <HashRouter>
            <Shell />
          </HashRouter>
        )}
      </QueryState>
    </>
  );
};

export const App = () => {
  const token = useSyncExternalStore(watchToken, getToken);
  return token ? <SignedIn key={token} /> : <SignInPage />;
};
