import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {Pill, Text} from '../../../components/Common';

const nextChangeText = (t, {openNow, nextChange}) => {
  if (!nextChange) {
    return openNow ? t('pharmacies.allDay') : '';
  }
  const {inDays, weekday, time} = nextChange;
  const verb = openNow ? 'closes' : 'opens';
  if (inDays === 0 || (inDays === 1 && openNow && time === '00:00')) {
    return t(`pharmacies.${verb}`, {time});
  }
  const day = t(
    inDays === 1 ? 'pharmacies.tomorrow' : `pharmacies.onDay.${weekday}`,
  );
  return t(`pharmacies.${verb}On`, {day, time});
};

const OpenStatus = ({pharmacy}) => {
  const {t} = useTranslation();
  const {openNow} = pharmacy;
  return (
    <View style={layout.wrap}>
      <Pill
        tone={openNow ? 'success' : 'danger'}
        label={t(openNow ? 'pharmacies.open' : 'pharmacies.closed')}
      />
      <Text variant="caption">{nextChangeText(t, pharmacy)}</Text>
    </View>
  );
};

export default OpenStatus;
