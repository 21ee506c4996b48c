import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import Text from '../Text';

const MOST_SHOWN = 99;

const useStyles = makeStyles(({colors}) => ({
  badge: {
    minWidth: 22,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: 22,
    backgroundColor: colors.alert,
  },
}));

const Badge = ({count, style}) => {
  const styles = useStyles();
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text variant="label" color="white" center maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;
};

export default Badge;
