import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {makeStyles, useColors} from '../../../assets/styles/theme';
import {
  FONT,
  FONT_SIZE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../../assets/styles/variables';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Labelled from '../Labelled';

const useStyles = makeStyles(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    borderColor: colors.muted,
    backgroundColor: colors.ground,
  },
  focused: {borderColor: colors.accent, backgroundColor: colors.wash},
  invalid: {borderColor: colors.danger},
  icon: {paddingLeft: SPACE.sm},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACE.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT.regular,
    fontSize: FONT_SIZE.lg,
    color: colors.text,
  },
  multiline: {minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top'},
}));

// A labelled text box. Inside a form, use Field.
const Input = ({
  label,
  hideLabel,
  hint,
  error,
  icon,
  right,
  secret,
  onFocus,
  onBlur,
  ...props
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={!hideLabel && label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.invalid,
        ]}>
        {icon && <Icon name={icon} color="muted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.muted}
          secureTextEntry={secret && !revealed}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'form.hidePassword' : 'form.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {right}
      </View>
    </Labelled>
  );
};

export default Input;
