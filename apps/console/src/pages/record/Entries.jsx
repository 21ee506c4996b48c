import {Badge, Button, Group, Text, Textarea} from '@mantine/core';
import {IconPlus} from '@tabler/icons-react';
import {formatCalendarDate, serviceDate} from '@telehealth/rules/dates';
import {entryInput} from '@telehealth/rules/schemas/record';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DatedCard} from '../../components/DatedCard.jsx';
import {DateField} from '../../components/DateField.jsx';
import {ConfirmDialog, FormDialog} from '../../components/Dialog.jsx';
import {Field} from '../../components/Form.jsx';
import {Empty} from '../../components/QueryState.jsx';
import {describePerson} from '../../desk/member/ContactCard.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {refetch} from '../../hooks/useLiveData.js';
import {useMe} from '../../hooks/useMe.js';
import {api, serverNow} from '../../services/api.js';

// A new entry already has its id, so a retry adds it once.
const EntryDialog = ({
  entry: {id, memberId, isNew, kind, name, date, detail},
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: entryInput,
    defaultValues: {kind, name, detail, date: formatCalendarDate(date)},
    submit: (values) =>
      isNew
        ? api.post(`/api/members/${memberId}/entries`, {...values, id})
        : api.put(`/api/entries/${id}`, values),
    onSuccess: () => refetch('record').then(onClose),
  });
  return (
    <FormDialog
      form={form}
      size="md"
      title={t(isNew ? `record.add.${kind}` : 'record.editEntry')}
      onClose={onClose}>
      <Field name="name" label={t('record.name')} required data-autofocus />
      <DateField name="date" label={t('record.date')} required />
      <Field
        name="detail"
        as={Textarea}
        label={t('record.detail')}
        autosize
        minRows={3}
      />
    </FormDialog>
  );
};

export const Entries = ({memberId, kind, entries}) => {
  const {t} = useTranslation();
  const me = useMe();
  const [editing, setEditing] = useState(null);
  const [withdrawing, setWithdrawing] = useState(null);
  const add = () =>
    setEditing({
      isNew: true,
      id: crypto.randomUUID(),
      memberId,
      kind,
      name: '',
      detail: '',
      date: serviceDate(serverNow()),
    });
  const withdraw = async () => {
    await api.delete(`/api/entries/${withdrawing.id}`);
    await refetch('record');
  };
  return (
    <>
      <Button
        variant="light"
        mr="auto"
        leftSection={<IconPlus size={18} aria-hidden />}
        onClick={add}>
        {t(`record.add.${kind}`)}
      </Button>
      {entries.length === 0 && <Empty>{t(`record.empty.${kind}`)}</Empty>}
      {entries.map((entry) => (
        <DatedCard key={entry.id} on={entry.date}>
          <Group gap="xs">
            <Text fw={700} flex={1} className="typed">
              {entry.name}
            </Text>
            {entry.source === 'self' && (
              <Badge color="yellow">{t('record.selfReported')}</Badge>
            )}
            {entry.authorId === me.id && (
              <>
                <Button
                  variant="subtle"
                  size="compact-sm"
                  onClick={() => setEditing(entry)}>
                  {t('common.edit')}
                </Button>
                <Button
                  variant="subtle"
                  size="compact-sm"
                  color="red"
                  onClick={() => setWithdrawing(entry)}>
                  {t('record.withdraw')}
                </Button>
              </>
            )}
          </Group>
          {entry.detail && <Text className="typed">{entry.detail}</Text>}
          {entry.author && (
            <Text size="xs" c="dimmed">
              {describePerson(entry.author)}
            </Text>
          )}
        </DatedCard>
      ))}
      {editing && (
        <EntryDialog entry={editing} onClose={() => setEditing(null)} />
      )}
      {withdrawing && (
        <ConfirmDialog
          danger
          title={t('record.withdrawTitle', {name: withdrawing.name})}
          confirmLabel={t('record.withdraw')}
          onConfirm={withdraw}
          onClose={() => setWithdrawing(null)}>
          {t('record.withdrawText')}
        </ConfirmDialog>
      )}
    </>
  );
};
