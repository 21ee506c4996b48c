import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = makeStyles(({colors}) => ({
  track: {
    width: 52,
    padding: 4,
    borderRadius: 16,
    backgroundColor: colors.muted,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.ground,
  },
}));

// The label is part of the target, which the platform's small switch can't offer.
const Switch = ({label, hint, hideLabel, value, onChange, ...props}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={layout.row}
      {...props}>
      {!hideLabel && (
        <View style={layout.fill}>
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

export default Switch;
