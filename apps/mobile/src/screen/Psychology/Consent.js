import {psychologyTexts} from '@telehealth/rules/psychologyTexts';
import {consentInput} from '@telehealth/rules/schemas/psychology';
import {CONSENT_VERSION} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {
  Field,
  Notice,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {useLeaveGuard} from '../../hook/useLeaveGuard';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {usePersonal} from '../../hook/useSessions';
import {giveConsent} from '../../services/sessions';
import {formatDate} from '../../utils/format';

const Consent = () => {
  const {t, i18n} = useTranslation();
  const memberId = useMember()?.id;
  const {consent, consentRequired, needsGuardian} = usePersonal().data ?? {};
  const form = useSchemaForm({
    schema: consentInput,
    defaultValues: {version: CONSENT_VERSION, guardianName: ''},
    onSubmit: (values) => giveConsent(memberId, values),
  });
  useLeaveGuard(Boolean(consentRequired) && form.formState.isDirty);
  return (
    <Screen
      title={t('consent.title')}
      subtitle={t('consent.version', {version: CONSENT_VERSION})}>
      {consent && !consentRequired ? (
        <Notice tone="success">
          {t(consent.guardianName ? 'consent.givenBy' : 'consent.given', {
            date: formatDate(consent.savedAt),
            name: consent.guardianName,
          })}
        </Notice>
      ) : null}
      {psychologyTexts(i18n.language).consent.map((clause) => (
        <Text key={clause}>{clause}</Text>
      ))}
      {consentRequired && needsGuardian && (
        <Field
          last
          form={form}
          name="guardianName"
          label={t('consent.guardian')}
          hint={t('consent.guardianHint')}
          autoComplete="name"
        />
      )}
      {consentRequired && (
        <SubmitButton form={form} title={t('consent.agree')} />
      )}
    </Screen>
  );
};

export default Consent;
