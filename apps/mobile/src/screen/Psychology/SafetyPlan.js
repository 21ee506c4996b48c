import {psychologyTexts} from '@telehealth/rules/psychologyTexts';
import {SAFETY_PLAN_PARTS} from '@telehealth/rules/schemas/psychology';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {
  Button,
  Card,
  EmergencyNumbers,
  EmptyState,
  QueryState,
  Screen,
  Text,
} from '../../components/Common';
import OtherHelp from '../../components/OtherHelp';
import {usePersonal} from '../../hook/useSessions';
import {dial} from '../../utils/dial';
import {formatDate} from '../../utils/format';

const Plan = ({plan}) => {
  const {t, i18n} = useTranslation();
  const titles = psychologyTexts(i18n.language).safetyPlan;
  return (
    <View style={layout.stack}>
      {SAFETY_PLAN_PARTS.filter((part) => plan[part]).map((part, index) => (
        <Card key={part} style={layout.tight}>
          <Text role="heading" aria-level={2} variant="strong" color="heading">
            {`${index + 1}. ${titles[part]}`}
          </Text>
          <Text variant="large" selectable dataDetectorType="phoneNumber">
            {plan[part]}
          </Text>
        </Card>
      ))}
      <Text variant="caption">
        {t('safetyPlan.written', {
          name: plan.recordedBy.name,
          date: formatDate(plan.savedAt),
        })}
      </Text>
    </View>
  );
};

const SafetyPlan = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('safetyPlan.title')} footer={<OtherHelp />}>
      <QueryState query={usePersonal()}>
        {({safetyPlan, emergencyContact: contact}) => (
          <>
            {contact && (
              <Button
                icon="phone"
                title={t('safetyPlan.call', {name: contact.name})}
                onPress={() => dial(contact.phone)}
              />
            )}
            {safetyPlan ? (
              <Plan plan={safetyPlan} />
            ) : (
              <EmptyState
                icon="lifebuoy"
                title={t('safetyPlan.none')}
                message={t('safetyPlan.noneHint')}
              />
            )}
          </>
        )}
      </QueryState>
      <EmergencyNumbers />
    </Screen>
  );
};

export default SafetyPlan;
