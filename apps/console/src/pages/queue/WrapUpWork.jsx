import {Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import {summaryDraftKey, SummaryForm} from '../../desk/SummaryForm.jsx';
import {api} from '../../services/api.js';
import {Work} from './Work.jsx';

export const WrapUpWork = ({item}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {id, memberId, channel} = item.work;
  return (
    <Work item={item}>
      <Stack p="lg">
        <Text>{t('queue.wrapUpHelp')}</Text>
        <SummaryForm
          draftKey={summaryDraftKey(memberId, channel)}
          submitLabel={t('queue.sign')}
          submit={(notes) => api.post(`/api/contacts/${id}/summary`, notes)}
          onSigned={() => navigate('/queue')}
        />
      </Stack>
    </Work>
  );
};
