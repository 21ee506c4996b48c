import {useTranslation} from 'react-i18next';
import {ConfirmButton} from '../../components/ConfirmButton.jsx';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {notifyDone} from '../../utils/notify.js';

export const RevokeLogin = ({member}) => {
  const {t} = useTranslation();
  const revoke = async () => {
    await api.post(`/api/members/${member.id}/revoke-login`);
    notifyDone(t('record.revoked'));
    await refetch('member');
  };
  return (
    <ConfirmButton
      variant="subtle"
      color="red"
      question={{
        danger: true,
        title: t('record.revokeTitle', {name: member.name}),
        confirmLabel: t('record.revoke'),
        onConfirm: revoke,
        children: t('record.revokeText'),
      }}>
      {t('record.revoke')}
    </ConfirmButton>
  );
};
