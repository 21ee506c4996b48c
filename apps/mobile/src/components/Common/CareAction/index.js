import {useTranslation} from 'react-i18next';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import Badge from '../Badge';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Text from '../Text';
import Touchable from '../Touchable';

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
  badge: {position: 'absolute', top: SPACE.xs, right: SPACE.xs},
}));

// A way to reach a person: a `tile` on Home's banner, and a row on the Care tab.
const CareAction = ({tile, icon, label, hint, badge, onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const shown = tile || !hint ? label : `${label}, ${hint}`;
  const control = {
    'aria-label':
      badge > 0 ? t('common.unread', {label: shown, count: badge}) : shown,
    onPress,
  };
  return tile ? (
    <Touchable style={styles.tile} {...control}>
      <Icon name={icon} size={34} />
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
      {...control}
    />
  );
};

export default CareAction;
