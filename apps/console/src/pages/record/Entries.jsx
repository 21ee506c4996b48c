import {Badge, Button, Group, Text} from '@mantine/core';
import {serviceDate} from '@telehealth/rules/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton.jsx';
import {ConfirmButton} from '../../components/ConfirmButton.jsx';
import {DatedCard} from '../../components/DatedCard.jsx';
import {Empty} from '../../components/Empty.jsx';
import {describePerson} from '../../desk/member/describe.js';
import {useMe} from '../../hooks/useMe.js';
import {api, serverNow} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {EntryDialog} from './EntryDialog.jsx';

const Withdraw = ({entry: {id, name}}) => {
  const {t} = useTranslation();
  const withdraw = async () => {
    await api.delete(`/api/entries/${id}`);
    await refetch('record');
  };
  return (
    <ConfirmButton
      variant="subtle"
      size="compact-sm"
      color="red"
      question={{
        danger: true,
        title: t('record.withdrawTitle', {name}),
        confirmLabel: t('record.withdraw'),
        onConfirm: withdraw,
        children: t('record.withdrawText'),
      }}>
      {t('record.withdraw')}
    </ConfirmButton>
  );
};

export const Entries = ({memberId, kind, entries}) => {
  const {t} = useTranslation();
  const me = useMe();
  const [editing, setEditing] = useState(null);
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
  return (
    <>
      <AddButton
        variant="light"
        mr="auto"

        onClick={add}>
        {t(`record.add.${kind}`)}
      </AddButton>
      {entries.length === 0 && <Empty>{t(`record.empty.${kind}`)}</Empty>}
      {entries.map((entry) => (
        <DatedCard key={entry.id} on={entry.date}>
          <Group gap="xs">
            <Text fw={700} flex="1 1 10rem" className="typed">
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
                <Withdraw entry={entry} />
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
    </>
  );
};
