import {Button} from '@mantine/core';
import {IconId} from '@tabler/icons-react';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

export const ConfirmIdentity = ({call, member}) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const confirm = async () => {
    await api.post(`/api/calls/${call.id}/confirm-identity`);
    await refetch('member');
  };
  return (
    <>
      <Button
        variant="outline"
        leftSection={<IconId aria-hidden />}
        onClick={() => setAsking(true)}>
        {t('call.confirmId')}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t('call.confirmId')}
          confirmLabel={t('call.idMatches')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}>
          {t('call.confirmIdText', {
            name: member.name,
            cpf: formatCpf(member.cpf),
            born: formatCalendarDate(member.birthDate),
          })}
        </ConfirmDialog>
      )}
    </>
  );
};
