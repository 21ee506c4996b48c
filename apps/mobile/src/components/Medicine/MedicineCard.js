import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useLargeText} from '../../hook/useLargeText';
import {NAME_MAX_SCALE, presentationOf} from '../../utils/medicines';
import {ROUTES} from '../../variables/routes';
import {Card, Icon, Pill, Text} from '../Common';
import MedicinePrice from './MedicinePrice';

const MedicineCard = ({medicine, onOpen}) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const navigation = useNavigation();
  const open = () => {
    onOpen?.();
    navigation.push(ROUTES.MEDICINE, {id: medicine.id, known: medicine});
  };
  return (
    <Card onPress={open}>
      {medicine.nearMatch && (
        <Pill tone="warning" label={t('medicines.nearMatch')} />
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text
            variant="heading"
            color="text"
            maxFontSizeMultiplier={NAME_MAX_SCALE}>
            {medicine.name}
          </Text>
          <Text>{presentationOf(medicine)}</Text>
          <Text variant="caption" numberOfLines={2}>
            {medicine.activeIngredient}
          </Text>
          {medicine.laboratory ? (
            <Text variant="caption">{medicine.laboratory}</Text>
          ) : null}
        </View>
        {!largeText && <Icon name="chevron-right" color="muted" />}
      </View>
      <MedicinePrice medicine={medicine} />
    </Card>
  );
};

export default memo(MedicineCard);
