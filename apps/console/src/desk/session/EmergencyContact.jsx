import {Button, Group, Paper, Text} from '@mantine/core';
import {emergencyContactInput} from '@telehealth/rules/schemas/psychology';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {InlineForm} from '../../components/InlineForm.jsx';
import {PhoneLink} from '../../components/PhoneLink.jsx';
import {useInlineForm} from '../../hooks/useInlineForm.js';
import {personalDraftKey} from '../draftKeys.js';
import {usePersonalForm} from './usePersonalForm.js';

const ContactForm = ({memberId, contact, autoFocus, onClose}) => {
  const {t} = useTranslation();
  const {name = '', phone = '', relationship = ''} = contact ?? {};
  const form = usePersonalForm(memberId, 'emergency-contact', {
    schema: emergencyContactInput,
    defaultValues: {name, phone, relationship},
    onSaved: onClose,
  });
  return (
    <InlineForm form={form} submitLabel={t('common.save')} onCancel={onClose}>
      <Field name="name" label={t('fields.name')} autoFocus={autoFocus} />
      <Field name="phone" label={t('fields.phone')} type="tel" />
      <Field name="relationship" label={t('session.relationship')} />
    </InlineForm>
  );
};

export const EmergencyContact = ({memberId, contact}) => {
  const {t} = useTranslation();
  const {isOpen, autoFocus, close, opener} = useInlineForm(
    personalDraftKey(memberId, 'emergency-contact'),
  );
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
        {!isOpen && (
          <Button variant="subtle" size="compact-sm" {...opener}>
            {t(contact ? 'common.edit' : 'common.add')}
          </Button>
        )}
      </Group>
      {isOpen ? (
        <ContactForm
          memberId={memberId}
          contact={contact}
          autoFocus={autoFocus}
          onClose={close}
        />
      ) : (
        summary
      )}
    </Paper>
  );
};
