import {Alert, Button, List, Text} from '@mantine/core';
import {psychologyTexts} from '@telehealth/rules/psychologyTexts';
import {consentInput} from '@telehealth/rules/schemas/psychology';
import {CONSENT_VERSION} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {InlineForm} from '../../components/InlineForm.jsx';
import {useInlineForm} from '../../hooks/useInlineForm.js';
import {formatDate} from '../../utils/format.js';
import {personalDraftKey} from '../draftKeys.js';
import {usePersonalForm} from './usePersonalForm.js';

const ConsentForm = ({memberId, needsGuardian, onCancel}) => {
  const {t, i18n} = useTranslation();
  const form = usePersonalForm(memberId, 'consent', {
    schema: consentInput,
    defaultValues: {version: CONSENT_VERSION, guardianName: ''},
  });
  return (
    <InlineForm
      form={form}
      submitLabel={t(
        needsGuardian ? 'session.guardianAgreed' : 'session.memberAgreed',
      )}
      onCancel={onCancel}>
      {t('session.consentHelp')}
      <List size="xs">
        {psychologyTexts(i18n.language).consent.map((paragraph) => (
          <List.Item key={paragraph}>{paragraph}</List.Item>
        ))}
      </List>
      {needsGuardian && (
        <Field name="guardianName" label={t('session.guardian')} required />
      )}
    </InlineForm>
  );
};

// A member consents in the app on joining a booked session. On "Talk now" the
// psychologist records it, so it can be recorded only with the member there.
export const Consent = ({
  memberId,
  personal: {consent, consentRequired, needsGuardian},
  mayRecord,
}) => {
  const {t} = useTranslation();
  const {isOpen, close, opener} = useInlineForm(
    personalDraftKey(memberId, 'consent'),
  );
  if (!consentRequired) {
    return (
      <Text size="xs" c="dimmed">
        {t(
          consent.guardianName
            ? 'session.guardianConsented'
            : 'session.consented',
          {date: formatDate(consent.savedAt), name: consent.guardianName},
        )}
      </Text>
    );
  }
  if (!mayRecord) {
    return (
      <Text size="xs" c="dimmed">
        {t('session.consentOnJoin')}
      </Text>
    );
  }
  return (
    <Alert
      component="section"
      color="yellow"
      role="note"
      p="sm"
      title={t('session.noConsent')}>
      {isOpen ? (
        <ConsentForm
          memberId={memberId}
          needsGuardian={needsGuardian}
          onCancel={close}
        />
      ) : (
        <Button size="xs" {...opener}>
          {t('session.recordConsent')}
        </Button>
      )}
    </Alert>
  );
};
