import {Flex} from '@mantine/core';
import {isClinical} from '@telehealth/rules/access';
import {DeskShell} from '../desk/DeskShell.jsx';
import {useLiveData} from '../hooks/useLiveData.js';
import {useMe} from '../hooks/useMe.js';
import {useDeletionRequests} from '../pages/members/queries.js';
import {Header} from './Header.jsx';
import {PageRoutes} from './PageRoutes.jsx';

const AdminHeader = () => (
  <Header counts={{members: useDeletionRequests().data?.items.length}} />
);

export const Shell = () => {
  const me = useMe();
  useLiveData();
  return (
    <Flex direction="column" h="100dvh">
      {isClinical(me) ? (
        <DeskShell />
      ) : (
        <>
          {me.role === 'admin' ? <AdminHeader /> : <Header />}
          <PageRoutes />
        </>
      )}
    </Flex>
  );
};
