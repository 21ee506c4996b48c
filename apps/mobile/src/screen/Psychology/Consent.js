import {consentInput} from '@telehealth/rules/schemas/psychology';
import {CONSENT_VERSION} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {
  Field,
  Icon,
  Notice,
  Screen,
  SubmitButton,
  Text,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {useSchemaForm} from '../../hook/useSchemaForm';
import {usePersonal} from '../../hook/useSessions';
import {giveConsent} from '../../services/sessions';
import {formatDate} from '../../utils/format';

// Changing their wording needs a new CONSENT_VERSION.
const CLAUSES = {
  remote: 'video-outline',
  confidential: 'lock-outline',
  record: 'clipboard-text-outline',
  risk: 'lifebuoy',
  withdraw: 'hand-back-right-outline',
};

const Consent = () => {
  const {t} = useTranslation();
  const memberId = useMember()?.id;
  const {consent, consentRequired, needsGuardian} = usePersonal().data ?? {};
  const form = useSchemaForm({
    schema: consentInput,
    defaultValues: {version: CONSENT_VERSION, guardianName: ''},
    onSubmit: (values) => giveConsent(memberId, values),
  });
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
      {Object.entries(CLAUSES).map(([clause, icon]) => (
        <View key={clause} style={layout.row}>
          <Icon name={icon} />
          <Text style={layout.fill}>{t(`consent.${clause}`)}</Text>
        </View>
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
