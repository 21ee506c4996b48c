import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../variables/routes';
import {ListRow} from '../Common';

const NewsRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="newspaper-variant-outline"
      title={t('news.title')}
      onPress={() => navigation.navigate(ROUTES.NEWS)}
    />
  );
};

export default NewsRow;
