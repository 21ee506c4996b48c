import {Box, Flex} from '@mantine/core';
import {Suspense} from 'react';
import {Navigate, Route, Routes} from 'react-router';
import {CrashBoundary} from '../components/CrashBoundary.jsx';
import {Loading} from '../components/QueryState.jsx';
import {TopBar} from '../components/TopBar.jsx';
import {useMe} from '../hooks/useMe.js';
import {AccountMenu} from './AccountMenu.jsx';
import {Navigation} from './Navigation.jsx';
import {pagesFor} from './pages.js';

export const Shell = () => {
  const pages = pagesFor(useMe().role);
  return (
    <Flex direction="column" h="100dvh">
      <TopBar end={<AccountMenu />}>
        <Navigation pages={pages} />
      </TopBar>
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
    </Flex>
  );
};
