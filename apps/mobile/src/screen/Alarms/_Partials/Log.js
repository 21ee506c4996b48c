import {alarmById} from '@telehealth/rules/alarms/book';
import {rowKey} from '@telehealth/rules/alarms/log';
import {monthAt} from '@telehealth/rules/zone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {SPACE} from '../../../assets/styles/variables';
import MonthPager from '../../../components/Alarms/MonthPager';
import {ListRow, Pill, QueryList, Text} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';
import {useBook, useLogOf} from '../../../hook/useAlarms';
import {currentMoment} from '../../../services/alarms/moment';
import {
  describeInstant,
  describeReading,
  describeWall,
} from '../../../utils/alarmWords';
import {RESULT_TONES} from '../../../variables/alarms';

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingHorizontal: SPACE.md},
  belowHeader: {paddingTop: SPACE.md},
});

const Log = ({above}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const book = useBook();
  const moment = currentMoment();
  const latest = monthAt(moment.now, moment.zone);
  const [month, setMonth] = useState(latest);
  const query = useLogOf([month]);

  const renderRow = ({item: row}) => {
    const result = (
      <View style={largeText && layout.wrap}>
        <Pill
          tone={RESULT_TONES[row.result]}
          label={t(`alarms.results.${row.result}`)}
        />
        {row.result !== 'missed' && (
          <Text variant="caption" center>
            {describeInstant(row.at, row, moment.zone)}
          </Text>
        )}
      </View>
    );
    return (
      <ListRow
        title={alarmById(book, row.alarmId).title}
        subtitle={describeWall(row.wall, moment)}
        right={!largeText && result}>
        {largeText && result}
        {row.reading && <Text>{describeReading(row.reading)}</Text>}
      </ListRow>
    );
  };

  return (
    <QueryList
      query={query}
      items={query.data
        ?.filter(({alarmId}) => alarmById(book, alarmId))
        .reverse()}
      keyExtractor={rowKey}
      renderItem={renderRow}
      contentContainerStyle={[styles.list, above && styles.belowHeader]}
      ListHeaderComponent={
        <View style={layout.stack}>
          {above}
          <MonthPager month={month} latest={latest} onChange={setMonth} />
        </View>
      }
      empty={{
        icon: 'history',
        title: t('alarmHistory.empty'),
        message: t('alarmHistory.emptyHint'),
      }}
    />
  );
};

export default Log;
