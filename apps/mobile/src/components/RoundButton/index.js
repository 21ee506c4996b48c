import {StyleSheet, View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {useColors} from '../../assets/styles/theme';
import {TOUCH_TARGET} from '../../assets/styles/variables';
import {Badge, Icon, Text, Touchable} from '../Common';

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: 2},
  badge: {position: 'absolute', top: -4, right: -4},
});

// A control for the black of a call. With `checked` it is a switch, which turns
// white when on. `caption` is shown beneath it.
const RoundButton = ({
  icon,
  label,
  caption,
  checked,
  fill = checked ? 'white' : 'callControl',
  badge,
  size = TOUCH_TARGET,
  style,
  ...props
}) => {
  const colors = useColors();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[fill],
  };
  return (
    <Touchable
      aria-label={label ?? caption}
      {...(checked !== undefined && {role: 'switch', 'aria-checked': checked})}
      style={[styles.button, style]}
      {...props}>
      <View style={[layout.centered, disc]}>
        <Icon name={icon} color={checked ? 'black' : 'white'} size={size / 2} />
        <Badge count={badge} style={styles.badge} />
      </View>
      {caption ? (
        <Text variant="label" color="white" center maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
};

export default RoundButton;
