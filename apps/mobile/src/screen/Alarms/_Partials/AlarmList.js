import {listedAlarms, nextDoses} from '@telehealth/rules/alarms/book';
import {needsRefill} from '@telehealth/rules/alarms/stock';
import {dateAt} from '@telehealth/rules/zone';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {openAlarmSettings} from '../../../components/Alarms/Entrances';
import RunsOutNotice from '../../../components/Alarms/RunsOutNotice';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Pill,
  Switch,
  Text,
} from '../../../components/Common';
import {useBook, useMoment} from '../../../hook/useAlarms';
import {alarmSaved} from '../../../store/alarms';
import {changeAlarms} from '../../../store/alarms/actions';
import {
  describeSchedule,
  describeWall,
  formatUnits,
} from '../../../utils/alarmWords';
import {openScreen} from '../../../utils/navigation';
import {toastProblem} from '../../../utils/problems';
import {ROUTES} from '../../../variables/routes';
import AlarmHeading from './AlarmHeading';
import RefillWarning from './RefillWarning';

const styles = StyleSheet.create({action: {flexGrow: 1}});

const standingOf = (alarm, next, moment, t) => {
  if (!alarm.enabled) {
    return {tone: 'neutral', label: t('alarms.off')};
  }
  if (!next) {
    return {tone: 'neutral', label: t('alarms.ended')};
  }
  return alarm.pausedUntil > dateAt(moment.now, moment.zone)
    ? {
        tone: 'warning',
        label: t('alarms.paused', {
          date: formatCalendarDate(alarm.pausedUntil),
        }),
      }
    : {
        tone: 'info',
        label: t('alarms.nextAt', {when: describeWall(next.wall, moment)}),
      };
};

const AlarmCard = ({alarm, next, moment}) => {
  const {t} = useTranslation();
  const {id, title, type, enabled, stock} = alarm;
  const action = (label, icon, route) => (
    <Button
      variant="text"
      icon={icon}
      title={label}
      aria-label={`${label}: ${title}`}
      style={styles.action}
      onPress={() => openScreen(route, {id})}
    />
  );
  return (
    <Card>
      <AlarmHeading
        alarm={alarm}
        right={
          <Switch
            hideLabel
            label={title}
            value={enabled}
            onChange={(on) =>
              changeAlarms(alarmSaved({id, enabled: on})).catch(toastProblem)
            }
          />
        }
      />
      <View>
        <Text variant="large">{describeSchedule(alarm, moment)}</Text>
        <Text color="muted">
          {[
            t(`alarms.types.${type}`),
            alarm.note,
            stock && t('alarms.left', {left: formatUnits(stock.left)}),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Pill {...standingOf(alarm, next, moment, t)} />
      {needsRefill(alarm, moment) && <RefillWarning alarms={[alarm]} />}
      <View style={layout.wrap}>
        {action(
          t('alarmHistory.title'),
          'calendar-check',
          ROUTES.ALARM_HISTORY,
        )}
        {action(t('common.edit'), 'pencil-outline', ROUTES.ALARM_EDITOR)}
      </View>
    </Card>
  );
};

const AlarmList = () => {
  const {t} = useTranslation();
  const book = useBook();
  const moment = useMoment();
  const alarms = listedAlarms(book);
  if (alarms.length === 0) {
    return (
      <EmptyState
        icon="alarm-plus"
        title={t('alarms.empty')}
        message={t('alarms.emptyHint')}
        action={{
          variant: 'text',
          title: t('alarms.fromOldPhone'),
          onPress: openAlarmSettings,
        }}
      />
    );
  }
  return (
    <View style={layout.stack}>
      <RunsOutNotice />
      {alarms.map((alarm) => (
        <AlarmCard
          key={alarm.id}
          alarm={alarm}
          next={nextDoses(book, alarm, moment, 1)[0]}
          moment={moment}
        />
      ))}
      <ListRow
        icon="bell-check-outline"
        title={t('alarmSettings.willRing')}
        onPress={openAlarmSettings}
      />
    </View>
  );
};

export default AlarmList;
