import {ActivityIndicator, StyleSheet} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {useColors} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {useLargeText} from '../../../hook/useLargeText';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const VARIANTS = {
  filled: {ink: 'onBrand', fill: 'brand'},
  outline: {ink: 'accent', border: 'accent'},
  text: {ink: 'accent'},
  danger: {ink: 'white', fill: 'alert'},
  dangerText: {ink: 'danger'},
};

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  boxed: {paddingHorizontal: SPACE.md},
});

const Button = ({
  title,
  variant = 'filled',
  icon,
  loading,
  onPress,
  maxFontSizeMultiplier,
  style,
  ...props
}) => {
  const colors = useColors();
  const crowded = useLargeText() && !maxFontSizeMultiplier;
  const {ink, fill, border = fill} = VARIANTS[variant];
  const paint = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? 'transparent',
  };
  return (
    <Touchable
      aria-label={title}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[layout.row, styles.button, border && styles.boxed, paint, style]}
      {...props}>
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && !crowded && <Icon name={icon} color={ink} size={22} />
      )}
      <Text
        variant="strong"
        color={ink}
        center
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={layout.shrink}>
        {title}
      </Text>
    </Touchable>
  );
};

export default Button;
