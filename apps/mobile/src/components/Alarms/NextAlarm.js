import {needsRefill} from '@telehealth/rules/alarms/stock';
import {whatIsNext} from '@telehealth/rules/alarms/timeline';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useBook, useMoment} from '../../hook/useAlarms';
import {useRingTrouble} from '../../hook/useRingTrouble';
import {describeWall} from '../../utils/alarmWords';
import {LinkCard, Pill, Text} from '../Common';
import {openAlarms} from './Entrances';

const NextAlarm = () => {
  const {t} = useTranslation();
  const book = useBook();
  const moment = useMoment();
  const trouble = useRingTrouble();
  const {isDue, doses} = whatIsNext(book, moment);
  const [first] = doses;
  const title = first?.alarm.title;
  return (
    <LinkCard icon={isDue ? 'bell-ring' : 'alarm'} onPress={openAlarms}>
      <View style={layout.tight}>
        <View>
          {first && (
            <Text variant="label">
              {t(isDue ? 'alarms.waiting' : 'alarms.next')}
            </Text>
          )}
          <Text variant="heading">
            {first ? describeWall(first.wall, moment) : t('alarms.noneNext')}
          </Text>
          {first ? (
            <Text>
              {doses.length > 1
                ? t('alarms.andMore', {title, count: doses.length - 1})
                : title}
            </Text>
          ) : (
            <Text variant="caption">{t('alarms.hint')}</Text>
          )}
        </View>
        {first && trouble && <Pill tone={trouble.tone} label={trouble.title} />}
        {book.alarms.some((alarm) => needsRefill(alarm, moment)) && (
          <Pill tone="warning" label={t('alarms.runningLow')} />
        )}
      </View>
    </LinkCard>
  );
};

export default NextAlarm;
