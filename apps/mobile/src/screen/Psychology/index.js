import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  EmergencyNumbers,
  ListRow,
  MembershipInactive,
  Screen,
  useInactive,
} from '../../components/Common';
import OtherHelp from '../../components/OtherHelp';
import {usePersonal, useSessions} from '../../hook/useSessions';
import {ROUTES} from '../../variables/routes';
import TalkNow from './_Partials/TalkNow';
import Upcoming from './_Partials/Upcoming';

const Psychology = ({navigation}) => {
  const {t} = useTranslation();
  const sessions = useSessions();
  const contact = usePersonal().data?.emergencyContact;
  const active = !useInactive();
  const row = (route, icon, key, subtitle = t(`${key}.hint`)) => (
    <ListRow
      icon={icon}
      title={t(`${key}.title`)}
      subtitle={subtitle}
      onPress={() => navigation.navigate(route)}
    />
  );

  // The safety plan stays within reach whatever the membership.
  return (
    <Screen
      title={t('psychology.title')}
      onRefresh={sessions.refetch}
      footer={active && <OtherHelp />}>
      {active ? (
        <>
          <TalkNow />
          <Upcoming query={sessions} />
        </>
      ) : (
        <MembershipInactive />
      )}
      <View>
        {row(ROUTES.SAFETY_PLAN, 'lifebuoy', 'safetyPlan')}
        {row(
          ROUTES.EMERGENCY_CONTACT,
          'account-heart',
          'emergencyContact',
          contact?.name,
        )}
        {row(ROUTES.SESSIONS, 'calendar-month', 'sessions')}
        {row(ROUTES.DEVICE_CHECK, 'video-check', 'deviceCheck')}
        {row(ROUTES.CONSENT, 'file-sign', 'consent')}
      </View>
      {active && <EmergencyNumbers />}
    </Screen>
  );
};

export default Psychology;
