import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Badge, Icon, Text, Touchable} from '../../../components/Common';
import {useCareUnread} from '../../../hook/useUnread';
import {withUnread} from '../../../utils/unread';
import {ROUTES} from '../../../variables/routes';

const useStyles = makeStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
  icon: {paddingHorizontal: 14, paddingVertical: 3, borderRadius: RADIUS.sheet},
  current: {backgroundColor: colors.tint},
  badge: {position: 'absolute', top: -3, right: -3},
}));

const TabBar = ({tabs, state, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const careUnread = useCareUnread();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, icon}, index) => {
        const badge = name === ROUTES.CARE ? careUnread : undefined;
        const current = index === state.index;
        const label = t(`tabs.${name}`);
        const color = current ? 'heading' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={current}
            aria-label={withUnread(label, badge)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.icon, current && styles.current]}>
              <Icon name={current ? icon : `${icon}-outline`} color={color} />
              <Badge count={badge} style={styles.badge} />
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TabBar;
