import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {Card, Icon, Text} from '../../../components/Common';
import {useLargeText} from '../../../hook/useLargeText';

const useStyles = makeStyles(({colors}) => ({
  entry: {
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.wash,
  },
}));

const SearchEntry = ({onPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Card style={[layout.row, styles.entry]} onPress={onPress}>
      {!largeText && <Icon name="magnify" size={44} />}
      <View style={layout.fill}>
        <Text variant="heading">{t('medicines.search.title')}</Text>
        <Text variant="caption">{t('medicines.search.entryHint')}</Text>
      </View>
    </Card>
  );
};

export default SearchEntry;
