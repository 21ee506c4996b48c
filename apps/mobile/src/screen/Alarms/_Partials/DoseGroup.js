import {groupBy} from '@telehealth/rules/alarms/log';
import {isWaiting} from '@telehealth/rules/alarms/timeline';
import {dateOf, timeOf} from '@telehealth/rules/zone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Icon, Pill, Text, Touchable} from '../../../components/Common';
import {describeWall} from '../../../utils/alarmWords';
import {STATUS_LOOKS} from '../../../variables/alarms';
import DoseCard from './DoseCard';

// The doses of one time. Only what needs an answer starts open, so that with
// eight medicines the evening's doses are not three screens down.
const DoseGroup = ({wall, doses, date, startsOpen, moment, onMeasure}) => {
  const {t} = useTranslation();
  const waits = doses.some(isWaiting);
  const [isOpen, setOpen] = useState(waits || startsOpen);
  const [waited, setWaited] = useState(waits);
  if (waits !== waited) {
    setWaited(waits);
    setOpen(isOpen || waits);
  }
  const counts = [...groupBy(doses, ({status}) => status)];

  return (
    <View style={layout.tight}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={layout.row}>
        <View style={[layout.fill, layout.wrap]}>
          <Text variant="display">
            {dateOf(wall) === date ? timeOf(wall) : describeWall(wall, moment)}
          </Text>
          {!isOpen &&
            counts.map(([status, {length: count}]) => (
              <View key={status}>
                <Pill
                  tone={STATUS_LOOKS[status].tone}
                  label={t(`alarms.counts.${status}`, {count})}
                />
              </View>
            ))}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen ? (
        <View style={layout.stack}>
          {doses.map((dose) => (
            <DoseCard
              key={`${dose.alarmId}${dose.slot}`}
              dose={dose}
              zone={moment.zone}
              onMeasure={onMeasure}
            />
          ))}
        </View>
      ) : (
        <Text color="muted">
          {doses.map(({alarm}) => alarm.title).join(', ')}
        </Text>
      )}
    </View>
  );
};

export default DoseGroup;
