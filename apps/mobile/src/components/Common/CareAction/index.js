import {ActivityIndicator} from 'react-native';
import {makeStyles, useColors} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {withUnread} from '../../../utils/unread';
import Badge from '../Badge';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Text from '../Text';
import Touchable from '../Touchable';

const ICON = 34;

const useStyles = makeStyles(({colors}) => ({
  tile: {
    flexGrow: 1,
    minWidth: 90,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ground,
  },
  spinner: {height: ICON},
  badge: {position: 'absolute', top: SPACE.xs, right: SPACE.xs},
}));

// A way to reach a person: a `tile` on Home's banner, and a row on the Care tab.
const CareAction = ({tile, icon, label, hint, badge, busy, onPress}) => {
  const {accent} = useColors();
  const styles = useStyles();
  const shown = tile || !hint ? label : `${label}, ${hint}`;
  const control = {
    'aria-label': withUnread(shown, badge),
    'aria-busy': busy,
    onPress,
  };
  const spinner = busy && (
    <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />
  );
  return tile ? (
    <Touchable style={styles.tile} {...control}>
      {spinner || <Icon name={icon} size={ICON} />}
      <Text variant="heading" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Badge count={badge} style={styles.badge} />
    </Touchable>
  ) : (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      badge={badge}
      right={spinner || undefined}
      {...control}
    />
  );
};

export default CareAction;
