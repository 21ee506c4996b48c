import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../../assets/styles/variables';

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});

// The base of everything that is pressed: thumb-sized, and it shows the press.
const Touchable = ({style, disabled, ...props}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;
