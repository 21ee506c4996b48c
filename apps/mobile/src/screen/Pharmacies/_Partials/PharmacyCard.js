import {formatDistance} from '@telehealth/rules/geo';
import {readOpeningHours} from '@telehealth/rules/hours/read';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {SPACE} from '../../../assets/styles/variables';
import {Button, Card, Icon, Text, Touchable} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';
import {dial} from '../../../utils/dial';
import {addressOf, openDirections} from './directions';
import OpenStatus from './OpenStatus';
import WeeklyHours from './WeeklyHours';

const styles = StyleSheet.create({
  // Text buttons bring their own padding.
  actions: {margin: -SPACE.sm},
});

const PharmacyCard = ({pharmacy}) => {
  const {t, i18n} = useTranslation();
  const largeText = useLargeText();
  const [showingHours, setShowingHours] = useState(false);
  const {number, name, distanceKm, openNow, openingHours, phone} = pharmacy;
  const hours = useMemo(() => readOpeningHours(openingHours), [openingHours]);
  return (
    <Card role="listitem">
      <Touchable
        role="link"
        accessibilityHint={t('pharmacies.directionsHint')}
        onPress={() => openDirections(pharmacy)}
        style={layout.tight}>
        <View style={!largeText && layout.row}>
          {' '}
          <Text variant="heading" style={!largeText && layout.fill}>
            {number ? `${number}. ${name}` : name}
          </Text>
          <View style={largeText ? layout.row : layout.centered}>
            <Icon name="directions" color="accent" size={28} />
            <Text variant="label" color="accent">
              {distanceKm === null
                ? t('pharmacies.directions')
                : formatDistance(distanceKm, i18n.language)}
            </Text>
          </View>
        </View>
        <Text>{addressOf(pharmacy)}</Text>
        {openNow !== null && <OpenStatus pharmacy={pharmacy} />}
        {!hours && openingHours ? (
          <Text variant="caption">{openingHours}</Text>
        ) : null}
      </Touchable>
      {hours || phone ? (
        <View style={[layout.wrap, styles.actions]}>
          {hours && (
            <Button
              variant="text"
              icon={showingHours ? 'chevron-up' : 'clock-outline'}
              title={t('pharmacies.hours')}
              aria-expanded={showingHours}
              onPress={() => setShowingHours(!showingHours)}
            />
          )}
          {phone ? (
            <Button
              variant="text"
              icon="phone-outline"
              title={phone}
              onPress={() => dial(phone)}
            />
          ) : null}
        </View>
      ) : null}
      {showingHours && hours && <WeeklyHours schedule={hours.schedule} />}
    </Card>
  );
};

export default PharmacyCard;
