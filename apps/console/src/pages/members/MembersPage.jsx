import {Button, Tabs} from '@mantine/core';
import {IconPlus} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChangeHistory} from '../../components/ChangeHistory.jsx';
import {CountBadge} from '../../components/CountBadge.jsx';
import {Page} from '../../components/Page.jsx';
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
      <Button
        leftSection={<IconPlus size={18} aria-hidden />}
        onClick={() => setAdding(true)}>
        {t('members.add')}
      </Button>
    </>
  );
  return (
    <Page title={t('shell.pages.members')} actions={actions}>
      <Tabs defaultValue="list" keepMounted={false}>
        <Tabs.List mb="md">
          <Tabs.Tab value="list">{t('members.all')}</Tabs.Tab>
          <Tabs.Tab
            value="deletions"
            rightSection={<CountBadge count={requests.data?.items.length} />}>
            {t('members.deletions.title')}
          </Tabs.Tab>
          <Tabs.Tab value="history">{t('history.title')}</Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="list">
          <MemberList />
        </Tabs.Panel>
        <Tabs.Panel value="deletions">
          <DeletionRequests query={requests} />
        </Tabs.Panel>
        <Tabs.Panel value="history">
          <ChangeHistory subject="member" />
        </Tabs.Panel>
      </Tabs>
      {isAdding && <MemberDialog onClose={() => setAdding(false)} />}
    </Page>
  );
};

export default MembersPage;
