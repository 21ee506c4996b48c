import {
  Alert,
  Badge,
  Button,
  Code,
  CopyButton,
  Group,
  Stack,
  Text,
} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {counterKeyInput} from '@telehealth/rules/schemas/pharmacies';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {Dialog} from '../../components/Dialog.jsx';
import {Field} from '../../components/Field.jsx';
import {Form} from '../../components/Form.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {formatDateTime} from '../../utils/format.js';

const NewKey = ({issued}) => {
  const {t} = useTranslation();
  return (
    <Alert color="green" title={t('pharmacies.keys.copyNow')}>
      <Group>
        <Text>{issued.label}</Text>
        <Code fz="lg">{issued.key}</Code>
        <CopyButton value={issued.key}>
          {({copied, copy}) => (
            <Button variant="outline" onClick={copy}>
              {t(copied ? 'pharmacies.keys.copied' : 'pharmacies.keys.copy')}
            </Button>
          )}
        </CopyButton>
      </Group>
    </Alert>
  );
};

const keyColumns = (t, onRevoke) => [
  {title: t('pharmacies.keys.label'), cell: ({label}) => label},
  {
    title: t('pharmacies.keys.issued'),
    cell: ({createdAt}) => formatDateTime(createdAt),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    cell: (key) =>
      key.revokedAt ? (
        <Badge color="gray">
          {t('pharmacies.keys.revoked', {
            when: formatDateTime(key.revokedAt),
          })}
        </Badge>
      ) : (
        <Button variant="subtle" color="red" onClick={() => onRevoke(key)}>
          {t('pharmacies.keys.revoke')}
        </Button>
      ),
  },
];

export const KeysDialog = ({pharmacy, onClose}) => {
  const {t} = useTranslation();
  const [issued, setIssued] = useState([]);
  const [revoking, setRevoking] = useState(null);
  const url = `/api/admin/pharmacies/${pharmacy.id}/keys`;
  const query = useQuery({
    queryKey: ['counterKeys', pharmacy.id],
    queryFn: () => api.get(url),
  });
  const form = useApiForm({
    schema: counterKeyInput,
    defaultValues: {label: ''},
    submit: (values) => api.post(url, values),
    onSuccess: (key) => {
      setIssued([...issued, key]);
      form.reset();
      return query.refetch();
    },
  });
  const revoke = async () => {
    await api.delete(`${url}/${revoking.id}`);
    setIssued(issued.filter(({id}) => id !== revoking.id));
    await query.refetch();
  };
  const title = t('pharmacies.keys.title', {name: pharmacy.name});
  return (
    <>
      <Dialog
        size="xl"
        title={title}
        closeOnEscape={!revoking}
        onClose={onClose}>
        <Stack>
          <Text>
            {t('pharmacies.keys.intro', {
              address: `${location.origin}/counter/`,
            })}
          </Text>
          <Form form={form} submitLabel={t('pharmacies.keys.issue')}>
            <Field
              name="label"
              label={t('pharmacies.keys.label')}
              data-autofocus
            />
          </Form>
          {issued.map((key) => (
            <NewKey key={key.id} issued={key} />
          ))}
          <PagedTable
            query={query}
            label={title}
            columns={keyColumns(t, setRevoking)}
            empty={t('pharmacies.keys.none')}
          />
        </Stack>
      </Dialog>
      {revoking && (
        <ConfirmDialog
          danger
          title={t('pharmacies.keys.revokeTitle', {label: revoking.label})}
          confirmLabel={t('pharmacies.keys.revokeKey')}
          onConfirm={revoke}
          onClose={() => setRevoking(null)}>
          {t('pharmacies.keys.revokeText')}
        </ConfirmDialog>
      )}
    </>
  );
};
