import {listedAlarms} from '@telehealth/rules/alarms/book';
import {needsRefill} from '@telehealth/rules/alarms/stock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../assets/styles/variables';
import {openAlarmSettings} from '../../components/Alarms/Entrances';
import {Button, Chips, Header, Screen} from '../../components/Common';
import {useLargeText} from '../../hook/useLargeText';
import {useBook} from '../../hook/useAlarms';
import {currentMoment} from '../../services/alarms/moment';
import {ROUTES} from '../../variables/routes';
import AlarmList from './_Partials/AlarmList';
import Log from './_Partials/Log';
import Notices from './_Partials/Notices';
import RefillWarning from './_Partials/RefillWarning';
import Today from './_Partials/Today';

const TABS = ['today', 'list', 'log'];

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
  tab: {flexGrow: 1, paddingHorizontal: SPACE.xs},
});

const Alarms = ({navigation, route}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const book = useBook();
  const tab = route.params?.tab ?? 'today';
  const isEmpty = listedAlarms(book).length === 0;
  const add = {
    icon: 'plus',
    onPress: () => navigation.navigate(ROUTES.ALARM_EDITOR),
  };
  const showsList = tab === 'list' || (tab === 'today' && isEmpty);

  const tabs = book.alarms.length > 0 && (
    <Chips
      label={t('alarms.views')}
      options={TABS.map((value) => ({value, label: t(`alarms.tabs.${value}`)}))}
      value={tab}
      onChange={(value) => navigation.setParams({tab: value})}
      chipStyle={styles.tab}
    />
  );
  // In large text they take two rows, so they scroll away with the content.
  const scrollingTabs = largeText && tabs;
  const header = (
    <View>
      <Header
        title={t('alarms.title')}
        actions={[
          showsList
            ? {
                icon: 'cog-outline',
                label: t('alarmSettings.title'),
                onPress: openAlarmSettings,
              }
            : {...add, label: t('alarms.add')},
        ]}
      />
      {tabs && !largeText && <View style={styles.tabs}>{tabs}</View>}
    </View>
  );

  if (tab === 'log') {
    return (
      <Screen header={header} scroll={false}>
        <Log above={scrollingTabs} />
      </Screen>
    );
  }
  // In the footer, a new warning can't move another dose's Done under the finger.
  const low = book.alarms.filter((alarm) =>
    needsRefill(alarm, currentMoment()),
  );
  const refills = low.length > 0 && (
    <RefillWarning
      alarms={low}
      onSeeAll={() => navigation.setParams({tab: 'list'})}
    />
  );
  return (
    <Screen
      key={tab}
      header={header}
      footer={
        showsList ? <Button {...add} title={t('alarms.add')} /> : refills
      }>
      {scrollingTabs}
      <Notices />
      {showsList ? <AlarmList /> : <Today />}
    </Screen>
  );
};

export default Alarms;
