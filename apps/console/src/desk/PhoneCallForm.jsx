import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {api, serverNow} from '../services/api.js';
import {summaryDraftKey} from './draftKeys.js';
import {SummaryForm} from './SummaryForm.jsx';

// The call counts from when the form opened. Its id makes a retry log it once.
export const PhoneCallForm = ({memberId, ...props}) => {
  const {t} = useTranslation();
  const [contact] = useState(() => ({
    id: crypto.randomUUID(),
    startedAt: new Date(serverNow()),
    memberId,
  }));
  return (
    <SummaryForm
      draftKey={summaryDraftKey(memberId, 'phone')}
      submitLabel={t('queue.logCall')}
      submit={(notes) => api.post('/api/contacts', {...contact, ...notes})}
      {...props}
    />
  );
};
