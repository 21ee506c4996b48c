import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {Icon, OfflineStrip, Text} from '../../../components/Common';

const useStyles = makeStyles(({colors}) => ({
  band: {backgroundColor: colors.brand},
}));

const LogoBand = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  return (
    <>
      <View style={[layout.row, layout.padded, styles.band, {paddingTop}]}>
        <Icon name="message-plus" color="onBrand" size={52} />
        <View style={layout.fill}>
          <Text
            role="heading"
            aria-level={1}
            variant="display"
            color="onBrand"
            maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="onBrand" maxFontSizeMultiplier={1.2}>
            {t('signIn.tagline')}
          </Text>
        </View>
      </View>
      <OfflineStrip />
    </>
  );
};

export default LogoBand;
