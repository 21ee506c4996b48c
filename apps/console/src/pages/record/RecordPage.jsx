import {Center} from '@mantine/core';
import {IconUserSearch} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {Empty} from '../../components/Empty.jsx';
import {MemberRecord} from './MemberRecord.jsx';
import {MemberSearch} from './MemberSearch.jsx';

const RecordPage = () => {
  const {t} = useTranslation();
  const [memberId] = useParams()['*'].split('/');
  return (
    <div className="panes">
      <MemberSearch autoFocus={!memberId} />
      <div className="pane-main" key={memberId}>
        {memberId ? (
          <MemberRecord memberId={memberId} />
        ) : (
          <Center flex={1} bg="var(--surface)">
            <Empty icon={IconUserSearch} title={t('record.find')}>
              {t('record.findHelp')}
            </Empty>
          </Center>
        )}
      </div>
    </div>
  );
};

export default RecordPage;
