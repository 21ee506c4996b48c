import {Button} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {notifyDone} from '../../utils/notify.js';

export const RevokeLogin = ({member}) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const revoke = async () => {
    await api.post(`/api/members/${member.id}/revoke-login`);
    notifyDone(t('record.revoked'));
    await refetch('member');
  };
  return (
    <>
      <Button variant="subtle" color="red" onClick={() => setAsking(true)}>
        {t('record.revoke')}
      </Button>
      {asking && (
        <ConfirmDialog
          danger
          title={t('record.revokeTitle', {name: member.name})}
          confirmLabel={t('record.revoke')}
          onConfirm={revoke}
          onClose={() => setAsking(false)}>
          {t('record.revokeText')}
        </ConfirmDialog>
      )}
    </>
  );
};
