import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {Card, Icon, Text} from '../../../components/Common';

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
  return (
    <Card style={[layout.row, styles.entry]} onPress={onPress}>
      <Icon name="magnify" size={44} />
      <View style={layout.fill}>
        <Text variant="heading">{t('medicines.search.title')}</Text>
        <Text variant="caption">{t('medicines.search.entryHint')}</Text>
      </View>
    </Card>
  );
};

export default SearchEntry;
