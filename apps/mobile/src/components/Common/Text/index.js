import {StyleSheet, Text as NativeText} from 'react-native';
import {useColors} from '../../../assets/styles/theme';
import {FONT, FONT_SIZE} from '../../../assets/styles/variables';

const face = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * 1.375),
});

const styles = StyleSheet.create({
  display: face(FONT.bold, FONT_SIZE.xxl),
  title: face(FONT.bold, FONT_SIZE.xl),
  heading: face(FONT.bold, FONT_SIZE.lg),
  large: face(FONT.regular, FONT_SIZE.lg),
  strong: face(FONT.bold, FONT_SIZE.md),
  body: face(FONT.regular, FONT_SIZE.md),
  label: face(FONT.semibold, FONT_SIZE.sm),
  caption: face(FONT.regular, FONT_SIZE.sm),
  center: {textAlign: 'center'},
});

const DEFAULT_COLORS = {
  display: 'heading',
  title: 'heading',
  heading: 'heading',
  label: 'muted',
  caption: 'muted',
};

// `color` is the name of a theme colour.
const Text = ({variant = 'body', color, center, style, ...props}) => {
  const colors = useColors();
  const ink = {color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text']};
  return (
    <NativeText
      style={[styles[variant], ink, center && styles.center, style]}
      {...props}
    />
  );
};

export default Text;
