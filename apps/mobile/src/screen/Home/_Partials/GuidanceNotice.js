import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {Icon, Text} from '../../../components/Common';

const useStyles = makeStyles(({colors}) => ({
  notice: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.wash,
  },
}));

const GuidanceNotice = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.notice]}>
      <Icon name="information-outline" size={20} />
      <Text
        variant="caption"
        color="text"
        maxFontSizeMultiplier={1.4}
        style={layout.fill}>
        {t('home.notice')}
      </Text>
    </View>
  );
};

export default GuidanceNotice;
