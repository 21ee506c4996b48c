import {Stack, Text, Textarea} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {summaryDraftKey} from '../../desk/draftKeys.js';
import {SummaryForm} from '../../desk/SummaryForm.jsx';
import {api} from '../../services/api.js';
import {useLeaveWork} from './useLeaveWork.js';
import {Work} from './Work.jsx';

export const WrapUpWork = ({item}) => {
  const {t} = useTranslation();
  const leaveWork = useLeaveWork(item);
  const {id, memberId, channel, sessionId} = item.work;
  return (
    <Work item={item}>
      <Stack p="lg">
        <Text>{t(sessionId ? 'session.wrapUpHelp' : 'queue.wrapUpHelp')}</Text>
        {/* The member may hang up while private notes are being typed. */}
        <SummaryForm
          autoFocus={!sessionId}
          draftKey={summaryDraftKey(memberId, channel)}
          submitLabel={t('queue.sign')}
          submit={(notes) => api.post(`/api/contacts/${id}/summary`, notes)}
          onSigned={leaveWork}>
          {sessionId && (
            <Field
              name="safetyNote"
              as={Textarea}
              label={t('session.safetyNote')}
              description={t('session.safetyNoteHelp')}
              autosize
            />
          )}
        </SummaryForm>
      </Stack>
    </Work>
  );
};
