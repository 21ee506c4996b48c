import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {useOffline} from '../../../hook/useOffline';
import Icon from '../Icon';
import Text from '../Text';

const useStyles = makeStyles(({colors}) => ({
  strip: {padding: SPACE.xs, backgroundColor: colors.warningWash},
}));

const OfflineStrip = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return useOffline() ? (
    <View role="status" style={[layout.row, layout.centered, styles.strip]}>
      <Icon name="wifi-off" color="warning" size={18} />
      <Text
        variant="label"
        color="warning"
        maxFontSizeMultiplier={1.4}
        style={layout.shrink}>
        {t('common.offline')}
      </Text>
    </View>
  ) : null;
};

export default OfflineStrip;
