import {Button, Group, Paper, Text} from '@mantine/core';
import {emergencyContactInput} from '@telehealth/rules/schemas/psychology';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {InlineForm} from '../../components/InlineForm.jsx';
import {PhoneLink} from '../../components/PhoneLink.jsx';
import {usePersonalForm} from './usePersonalForm.js';

const ContactForm = ({memberId, contact, onClose}) => {
  const {t} = useTranslation();
  const {name = '', phone = '', relationship = ''} = contact ?? {};
  const form = usePersonalForm(memberId, 'emergency-contact', {
    schema: emergencyContactInput,
    defaultValues: {name, phone, relationship},
    onSaved: onClose,
  });
  return (
    <InlineForm form={form} submitLabel={t('common.save')} onCancel={onClose}>
      <Field name="name" label={t('record.name')} autoFocus />
      <Field name="phone" label={t('record.phone')} type="tel" />
      <Field name="relationship" label={t('session.relationship')} />
    </InlineForm>
  );
};

export const EmergencyContact = ({memberId, contact}) => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const summary = contact ? (
    <Text fw={700}>
      {contact.name} {contact.relationship && `(${contact.relationship})`}{' '}
      <PhoneLink phone={contact.phone} />
    </Text>
  ) : (
    <Text>{t('session.noEmergencyContact')}</Text>
  );
  return (
    <Paper
      component="section"
      aria-label={t('session.emergencyContact')}
      bg="var(--surface)"
      p="sm"
      pt="xs">
      <Group justify="space-between" gap="xs">
        <Text size="xs" c="dimmed">
          {t('session.emergencyContact')}
        </Text>
        {!editing && (
          <Button
            variant="subtle"
            size="compact-sm"
            onClick={() => setEditing(true)}>
            {t(contact ? 'common.edit' : 'common.add')}
          </Button>
        )}
      </Group>
      {editing ? (
        <ContactForm
          memberId={memberId}
          contact={contact}
          onClose={() => setEditing(false)}
        />
      ) : (
        summary
      )}
    </Paper>
  );
};
