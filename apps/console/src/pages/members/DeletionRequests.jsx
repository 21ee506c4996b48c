import {Alert, Badge, Button, Stack, Text} from '@mantine/core';
import {formatCpf} from '@telehealth/rules/cpf';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {api} from '../../services/api.js';
import {formatDateTime} from '../../utils/format.js';
import {notifyDone} from '../../utils/notify.js';
import {refreshMembers} from './queries.js';

const columnsFor = (t, onChoose) => [
  {title: t('fields.name'), miw: 180, cell: ({name}) => <b>{name}</b>},
  {
    title: t('fields.cpf'),
    className: 'figures',
    cell: ({cpf}) => formatCpf(cpf),
  },
  {title: t('fields.phone'), className: 'figures', cell: ({phone}) => phone},
  {
    title: t('members.deletions.requestedAt'),
    cell: ({requestedAt}) => formatDateTime(requestedAt),
  },
  {
    title: t('members.deletions.identity'),
    miw: 160,
    cell: ({identityConfirmed}) => (
      <Badge color={identityConfirmed ? 'green' : 'yellow'}>
        {t(
          identityConfirmed
            ? 'members.deletions.confirmed'
            : 'members.deletions.unconfirmed',
        )}
      </Badge>
    ),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    w: 170,
    cell: (item) => (
      <Button variant="outline" color="red" onClick={() => onChoose(item)}>
        {t('members.deletions.carryOut')}
      </Button>
    ),
  },
];

export const DeletionRequests = ({query}) => {
  const {t} = useTranslation();
  const [request, setRequest] = useState(null);
  const carryOut = async () => {
    await api.post(`/api/deletion-requests/${request.id}/carry-out`);
    notifyDone(t('members.deletions.done'));
    await refreshMembers();
  };
  return (
    <>
      <PagedTable
        query={query}
        label={t('members.deletions.title')}
        columns={columnsFor(t, setRequest)}
        empty={t('members.deletions.none')}
      />
      {request && (
        <ConfirmDialog
          danger
          title={t('members.deletions.confirmTitle', {name: request.name})}
          confirmLabel={t('members.deletions.confirm')}
          onConfirm={carryOut}
          onClose={() => setRequest(null)}>
          <Stack gap="sm">
            <Text>{t('members.deletions.effect')}</Text>
            {!request.identityConfirmed && (
              <Alert color="yellow" p="sm">
                {t('members.deletions.callFirst')}
              </Alert>
            )}
          </Stack>
        </ConfirmDialog>
      )}
    </>
  );
};
