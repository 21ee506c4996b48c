import {useNavigation} from '@react-navigation/native';
import {refusalToJoin} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {
  Button,
  EmergencyNumbers,
  IconDisc,
  Screen,
  Text,
} from '../../../components/Common';
import ServiceLine from '../../../components/ServiceLine';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {useCareCall} from '../../../hook/useCareCall';
import {useIsBookedCall, useSession} from '../../../hook/useSessions';
import {serverNow} from '../../../services/clock';
import {showCareChat} from '../../../utils/careNavigation';
import {ROUTES} from '../../../variables/routes';

// A session stays open after its call, in case that ended by accident.
const Ended = ({call}) => {
  const session = useSession(call.sessionId);
  const canRejoin = session && !refusalToJoin(session, serverNow());
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={layout.stack}>
      <Button title={t('call.done')} onPress={() => navigation.goBack()} />
      <Button
        variant="outline"
        title={t('call.openRecord')}
        onPress={() => navigation.replace(ROUTES.RECORD)}
      />
      {canRejoin ? (
        <Button
          variant="text"
          title={t('session.rejoin')}
          onPress={() =>
            navigation.replace(ROUTES.DEVICE_CHECK, {
              sessionId: session.id,
            })
          }
        />
      ) : null}
    </View>
  );
};

const Unanswered = ({kind}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {start, starting} = useCareCall();
  return (
    <>
      <View style={layout.stack}>
        <Button
          icon="chat"
          title={t(kind === 'care' ? 'call.care.chat' : 'call.nurseChat')}
          onPress={showCareChat}
        />
        <Button
          variant="outline"
          title={t(`call.${kind}.again`)}
          loading={starting}
          onPress={
            kind === 'care' ? start : () => navigation.popTo(ROUTES.PSYCHOLOGY)
          }
        />
        <ServiceLine />
      </View>
      <EmergencyNumbers />
    </>
  );
};

// `phase` is 'ended', 'missed', or 'cancelled' by the service.
const Over = ({call, phase}) => {
  const {kind} = call;
  const booked = useIsBookedCall(call);
  const {t} = useTranslation();
  const ended = phase === 'ended';
  const outcome = booked && !ended ? 'cancelled' : phase;
  useAnnouncement(t(`call.${outcome}`));
  return (
    <Screen title={t(`call.${kind}.title`)}>
      <View role="status" style={[layout.centered, layout.stack]}>
        <IconDisc
          name={ended ? 'check' : 'phone-missed'}
          tone={ended ? 'success' : 'warning'}
          size={72}
        />
        <Text role="heading" variant="title" center>
          {t(`call.${outcome}`)}
        </Text>
        <Text color="muted" center>
          {t(`call.${kind}.${outcome}Hint`)}
        </Text>
      </View>
      {ended ? <Ended call={call} /> : <Unanswered kind={kind} />}
    </Screen>
  );
};

export default Over;
