import {useSyncExternalStore} from 'react';
import {createHashRouter, RouterProvider} from 'react-router';
import {CrashBoundary} from '../components/CrashBoundary.jsx';
import {QueryState} from '../components/QueryState.jsx';
import {TopBar} from '../components/TopBar.jsx';
import {useMeQuery} from '../hooks/useMe.js';
import {SignInPage} from '../pages/signIn/SignInPage.jsx';
import {getToken, watchToken} from '../services/signIn.js';
import {Shell} from './Shell.jsx';

// A data router, since only that can hold back the browser's Back button.
const router = createHashRouter([
  {
    path: '*',
    element: (
      <CrashBoundary>
        <Shell />
      </CrashBoundary>
    ),
  },
]);

const SignedIn = () => {
  const query = useMeQuery();
  return (
    <>
      {!query.data && <TopBar />}
      <QueryState query={query}>
        {() => (
          // In a transition, the chat just left would go on taking keys.
          <RouterProvider router={router} useTransitions={false} />
        )}
      </QueryState>
    </>
  );
};

export const App = () => {
  const token = useSyncExternalStore(watchToken, getToken);
  return token ? <SignedIn key={token} /> : <SignInPage />;
};
