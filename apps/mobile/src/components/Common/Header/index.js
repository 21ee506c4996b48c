import {NavigationContext} from '@react-navigation/native';
import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE, TOUCH_TARGET} from '../../../assets/styles/variables';
import IconButton from '../IconButton';
import OfflineStrip from '../OfflineStrip';
import Text from '../Text';

const useStyles = makeStyles(({colors}) => ({
  header: {backgroundColor: colors.brand},
  bar: {flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: 4},
  side: {minWidth: TOUCH_TARGET, flexDirection: 'row'},
  tabTitle: {paddingLeft: SPACE.md - 4},
}));

// `tab` gives the bold left title with no way back. `actions` are
// {icon, label, onPress}.
const Header = ({title, subtitle, tab, onBack, actions = []}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const {top} = useSafeAreaInsets();
  return (
    <View>
      <View style={[styles.header, {paddingTop: top}]}>
        <View style={styles.bar}>
          {!tab && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              color="onBrand"
              size={32}
              onPress={onBack ?? (() => navigation.goBack())}
            />
          )}
          <View style={[layout.fill, tab && styles.tabTitle]}>
            <Text
              role="heading"
              aria-level={1}
              variant={tab ? 'display' : 'heading'}
              color="onBrand"
              center={!tab}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="onBrand"
                center={!tab}
                maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.side}>
            {actions.map((action) => (
              <IconButton key={action.label} color="onBrand" {...action} />
            ))}
          </View>
        </View>
      </View>
      <OfflineStrip />
    </View>
  );
};

export default Header;
