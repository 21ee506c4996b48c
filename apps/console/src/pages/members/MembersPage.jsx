import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton.jsx';
import {ChangeHistory} from '../../components/ChangeHistory.jsx';
import {CountBadge} from '../../components/CountBadge.jsx';
import {Page} from '../../components/Page.jsx';
import {TabSet} from '../../components/TabSet.jsx';
import {ImportExport} from '../imports/ImportExport.jsx';
import {DeletionRequests} from './DeletionRequests.jsx';
import {MemberDialog} from './MemberDialog.jsx';
import {MemberList} from './MemberList.jsx';
import {refreshMembers, useDeletionRequests} from './queries.js';

const MembersPage = () => {
  const {t} = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const requests = useDeletionRequests();
  const actions = (
    <>
      <ImportExport kind="members" onImported={refreshMembers} />
      <AddButton onClick={() => setAdding(true)}>{t('members.add')}</AddButton>
    </>
  );
  return (
    <Page title={t('shell.pages.members')} actions={actions}>
      <TabSet
        tabs={[
          {name: 'list', label: t('members.all'), content: <MemberList />},
          {
            name: 'deletions',
            label: t('members.deletions.title'),
            rightSection: <CountBadge count={requests.data?.items.length} />,
            content: <DeletionRequests query={requests} />,
          },
          {
            name: 'history',
            label: t('history.title'),
            content: <ChangeHistory subject="member" />,
          },
        ]}
      />
      {isAdding && <MemberDialog onClose={() => setAdding(false)} />}
    </Page>
  );
};

export default MembersPage;
