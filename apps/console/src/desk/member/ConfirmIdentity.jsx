import {IconId} from '@tabler/icons-react';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {ConfirmButton} from '../../components/ConfirmButton.jsx';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

export const ConfirmIdentity = ({call, member}) => {
  const {t} = useTranslation();
  const confirm = async () => {
    await api.post(`/api/calls/${call.id}/confirm-identity`);
    await refetch('member');
  };
  return (
    <ConfirmButton
      variant="outline"
      leftSection={<IconId aria-hidden />}
      question={{
        title: t('call.confirmId'),
        confirmLabel: t('call.idMatches'),
        onConfirm: confirm,
        children: t('call.confirmIdText', {
          name: member.name,
          cpf: formatCpf(member.cpf),
          born: formatCalendarDate(member.birthDate),
        }),
      }}>
      {t('call.confirmId')}
    </ConfirmButton>
  );
};
