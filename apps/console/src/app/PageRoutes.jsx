import {Box} from '@mantine/core';
import {Suspense, useEffect} from 'react';
import {Navigate, Route, Routes} from 'react-router';
import {CrashBoundary} from '../components/CrashBoundary.jsx';
import {Loading} from '../components/QueryState.jsx';
import {useMe} from '../hooks/useMe.js';
import {pagesFor} from './pages.js';

export const PageRoutes = () => {
  const {role} = useMe();
  const pages = pagesFor(role);
  // Fetched ahead: a page first opened during an outage would need a reload, even in a call.
  useEffect(() => {
    Promise.allSettled(pagesFor(role).map(({load}) => load()));
  }, [role]);
  return (
    <Box component="main" flex={1} mih={0} style={{overflow: 'auto'}}>
      <Suspense fallback={<Loading />}>
        <Routes>
          {pages.map(({name, Page}) => (
            <Route
              key={name}
              path={`${name}/*`}
              element={
                <CrashBoundary key={name}>
                  <Page />
                </CrashBoundary>
              }
            />
          ))}
          <Route
            path="*"
            element={<Navigate to={`/${pages[0].name}`} replace />}
          />
        </Routes>
      </Suspense>
    </Box>
  );
};
