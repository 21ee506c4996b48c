import {StyleSheet, unstable_createElement} from 'react-native-web';

export const DateTimeInput = ({
  mode,
  value,
  onChange,
  min,
  max,
  label,
  style,
  textStyle,
}) =>
  unstable_createElement('input', {
    type: mode,
    value: value ?? '',
    min,
    max,
    'aria-label': label,
    onChange: (event) => onChange(event.target.value),
    style: [styles.input, style, textStyle],
  });

const styles = StyleSheet.create({
  input: {
    backgroundColor: 'transparent',
    borderStyle: 'solid',
    borderWidth: 0,
    boxSizing: 'border-box',
    colorScheme: 'light dark',
    minWidth: 0,
  },
});
