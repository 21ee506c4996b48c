import {alarmById} from '@telehealth/rules/alarms/book';
import {rowKey} from '@telehealth/rules/alarms/log';
import {monthAt} from '@telehealth/rules/zone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {SPACE} from '../../../assets/styles/variables';
import MonthPager from '../../../components/Alarms/MonthPager';
import {
  EmptyState,
  ListRow,
  Pill,
  QueryState,
  Text,
} from '../../../components/Common';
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
});

const Log = () => {
  const {t} = useTranslation();
  const book = useBook();
  const moment = currentMoment();
  const latest = monthAt(moment.now, moment.zone);
  const [month, setMonth] = useState(latest);
  const query = useLogOf([month]);

  const renderRow = ({item: row}) => (
    <ListRow
      title={alarmById(book, row.alarmId).title}
      subtitle={describeWall(row.wall, moment)}
      right={
        <View>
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
      }>
      {row.reading && <Text>{describeReading(row.reading)}</Text>}
    </ListRow>
  );

  return (
    <>
      <MonthPager month={month} latest={latest} onChange={setMonth} />
      <QueryState query={query}>
        {(rows) => (
          <FlatList
            data={rows
              .filter(({alarmId}) => alarmById(book, alarmId))
              .reverse()}
            keyExtractor={rowKey}
            renderItem={renderRow}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="history"
                title={t('alarmHistory.empty')}
                message={t('alarmHistory.emptyHint')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
};

export default Log;
