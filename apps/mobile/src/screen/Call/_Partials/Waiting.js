import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {
  Button,
  EmergencyNumbers,
  Icon,
  Screen,
  Text,
} from '../../../components/Common';
import DutyStatus from '../../../components/DutyStatus';
import OtherHelp from '../../../components/OtherHelp';
import ServiceLine from '../../../components/ServiceLine';
import {useOnDuty} from '../../../hook/useOnDuty';
import {useIsBookedCall} from '../../../hook/useSessions';
import {hangUp} from '../../../store/call/actions';
import ChatButton from './ChatButton';

const DISC = 72;

const useStyles = makeStyles(({colors}) => ({
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    borderRadius: DISC,
    backgroundColor: colors.brand,
  },
  place: {fontSize: 36, lineHeight: 48},
}));

const Waiting = ({call}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {kind, queuePos: position} = call;
  const booked = useIsBookedCall(call);
  const offDuty = useOnDuty(kind) === false;
  const place =
    position === 1 ? t('call.youAreNext') : t('call.position', {position});
  return (
    <Screen
      title={t(booked ? 'call.waitingRoom' : `call.${kind}.title`)}
      footer={kind === 'psychology' && <OtherHelp />}>
      <View style={[layout.centered, layout.stack]}>
        <View aria-hidden style={[layout.centered, styles.disc]}>
          {booked ? (
            <Icon name="sofa-single-outline" color="onBrand" size={36} />
          ) : (
            <Text
              variant="display"
              color="onBrand"
              maxFontSizeMultiplier={1.2}
              style={styles.place}>
              {position}
            </Text>
          )}
        </View>
        <View role="status">
          <Text role="heading" variant="title" center>
            {t(booked ? 'call.waitingForYours' : 'call.waiting')}
          </Text>
          {!booked && (
            <Text variant="large" center>
              {place}
            </Text>
          )}
        </View>
        {!booked && <DutyStatus kind={kind} centered />}
        <Text color="muted" center>
          {t('call.keepOpen')}
        </Text>
      </View>
      <View style={layout.tight}>
        <ChatButton call={call} variant="outline" />
        <Button
          variant="dangerText"
          title={t(booked ? 'call.leaveRoom' : 'call.cancel')}
          onPress={hangUp}
        />
        {kind === 'care' && offDuty && <ServiceLine />}
      </View>
      <EmergencyNumbers />
    </Screen>
  );
};

export default Waiting;
