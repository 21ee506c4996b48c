import {EMERGENCY_NUMBERS} from '@telehealth/rules/emergency';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {dial} from '../../../utils/dial';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = makeStyles(({colors}) => ({
  number: {
    flexGrow: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerWash,
  },
}));

const EmergencyNumbers = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={layout.tight}>
      <Text variant="label">{t('emergency.title')}</Text>
      <View style={layout.wrap}>
        {Object.entries(EMERGENCY_NUMBERS).map(([service, number]) => {
          const name = t(`emergency.${service}`, {number});
          const hint = t(`emergency.${service}Hint`);
          return (
            <Touchable
              key={service}
              aria-label={`${name}, ${hint}`}
              onPress={() => dial(number)}
              style={[layout.row, styles.number]}>
              <Icon name="phone" color="danger" size={20} />
              <View>
                <Text variant="strong" color="danger">
                  {name}
                </Text>
                <Text variant="caption">{hint}</Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

export default EmergencyNumbers;
