import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = makeStyles(({colors}) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: {backgroundColor: colors.brand},
}));

// `options` are {value, label, accessibilityLabel}. An array as `value` lets
// several be chosen.
const Chips = ({label, options, value, onChange, chipStyle}) => {
  const styles = useStyles();
  const several = Array.isArray(value);
  const toggled = (item) =>
    value.includes(item)
      ? value.filter((other) => other !== item)
      : [...value, item];
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={layout.wrap}>
      {options.map((option) => {
        const chosen = several
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() =>
              onChange(several ? toggled(option.value) : option.value)
            }
            style={[
              layout.centered,
              styles.chip,
              chosen && styles.chosen,
              chipStyle,
            ]}>
            <Text
              variant={chosen ? 'strong' : 'body'}
              color={chosen ? 'onBrand' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

export default Chips;
