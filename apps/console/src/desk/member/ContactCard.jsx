import {Badge, Button, Group, Text, Textarea} from '@mantine/core';
import {addendumInput} from '@telehealth/rules/schemas/care';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DatedCard} from '../../components/DatedCard.jsx';
import {Field, Form} from '../../components/Form.jsx';
import {useDraftForm} from '../../hooks/useDraftForm.js';
import {refetch} from '../../hooks/useLiveData.js';
import {api} from '../../services/api.js';
import {readDraft} from '../../services/tabStorage.js';
import {formatDateTime, formatTime} from '../../utils/format.js';

export const describePerson = ({name, registryNumber}) =>
  [name, registryNumber].filter(Boolean).join(' · ');

const AddendumForm = ({contact, draftKey, onClose}) => {
  const {t} = useTranslation();
  const form = useDraftForm(draftKey, {
    schema: addendumInput,
    defaultValues: {text: ''},
    submit: (values) => api.post(`/api/contacts/${contact.id}/addenda`, values),
    onSuccess: () => refetch('record').then(onClose),
  });
  return (
    <Form
      form={form}
      submitLabel={t('record.signAddendum')}
      onCancel={onClose}
      gap="sm">
      <Field
        name="text"
        as={Textarea}
        label={t('record.addendum')}
        autosize
        minRows={2}
        autoFocus
      />
    </Form>
  );
};

const Amend = ({contact}) => {
  const {t} = useTranslation();
  const draftKey = `addendum:${contact.id}`;
  const [open, setOpen] = useState(() => Boolean(readDraft(draftKey)));
  return open ? (
    <AddendumForm
      contact={contact}
      draftKey={draftKey}
      onClose={() => setOpen(false)}
    />
  ) : (
    <Button
      variant="subtle"
      size="compact-sm"
      ml="auto"
      onClick={() => setOpen(true)}>
      {t('record.addAddendum')}
    </Button>
  );
};

export const ContactCard = ({contact, amendable}) => {
  const {t} = useTranslation();
  const {
    channel,
    startedAt,
    staff,
    summary,
    guidance,
    safetyNote,
    pending,
    confidential,
    addenda,
  } = contact;
  return (
    <DatedCard at={startedAt}>
      <Group gap="xs" justify="space-between">
        <Text fw={700}>
          {t(`record.channels.${channel}`)} · {formatTime(startedAt)}
        </Text>
        {pending && <Badge color="yellow">{t('record.pending')}</Badge>}
        {confidential && <Badge color="gray">{t('record.confidential')}</Badge>}
      </Group>
      {summary && <Text className="typed">{summary}</Text>}
      {guidance && (
        <Text className="typed">
          <b>{t('queue.guidance')}:</b> {guidance}
        </Text>
      )}
      {safetyNote && (
        <Text
          className="typed"
          bg="var(--warning-wash)"
          c="var(--warning)"
          p="xs"
          bdrs="xs">
          <b>{t('session.safetyNote')}:</b> {safetyNote}
        </Text>
      )}
      <Text size="xs" c="dimmed">
        {describePerson(staff)}
      </Text>
      {addenda.map(({id, text, createdAt, author}) => (
        <div key={id} className="addendum">
          <Text className="typed">
            <b>{t('record.addendum')}:</b> {text}
          </Text>
          <Text size="xs" c="dimmed">
            {describePerson(author)} · {formatDateTime(createdAt)}
          </Text>
        </div>
      ))}
      {amendable && !pending && !confidential && <Amend contact={contact} />}
    </DatedCard>
  );
};
