import {NEARBY_KM, offsetKm} from '@telehealth/rules/geo';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS} from '../../../assets/styles/variables';
import {hasStreetMap, StreetMap} from '../../../services/device/streetMap';
import {openDirections} from './directions';
import Sketch from './Sketch';

const MOST_NUMBERED = 9;

const useStyles = makeStyles(({colors}) => ({
  frame: {
    height: 170,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.wash,
  },
}));

const isPlaced = ({lat}) => lat !== null;

// Gives a `number` to the first pharmacies that lie in one area, for the map to open on.
export const numberForMap = (pharmacies) => {
  const placed = pharmacies.filter(isPlaced);
  const numbered = placed
    .filter(
      (pharmacy) =>
        Math.hypot(...Object.values(offsetKm(placed[0], pharmacy))) <=
        2 * NEARBY_KM,
    )
    .slice(0, MOST_NUMBERED);
  return pharmacies.map((pharmacy) => ({
    ...pharmacy,
    number: numbered.indexOf(pharmacy) + 1 || null,
  }));
};

const PharmacyMap = ({pharmacies, position}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const pins = pharmacies.filter(isPlaced);
  if (!pins.length) {
    return null;
  }
  const member = position && pins[0].distanceKm <= NEARBY_KM ? position : null;
  const shared = {
    frame: [...pins.filter(({number}) => number), ...(member ? [member] : [])],
    label: t('pharmacies.map'),
    style: layout.fill,
  };
  return (
    <View style={styles.frame}>
      {hasStreetMap() ? (
        <StreetMap
          pins={pins.map((pin) => ({
            ...pin,
            title: pin.name,
            description: t('pharmacies.pinHint'),
          }))}
          showsMember={Boolean(member)}
          onChoose={openDirections}
          {...shared}
        />
      ) : (
        <Sketch pins={pins} member={member} {...shared} />
      )}
    </View>
  );
};

export default PharmacyMap;
