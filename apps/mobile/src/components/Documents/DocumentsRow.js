import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../variables/routes';
import {ListRow} from '../Common';

const DocumentsRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useSelector((state) => state.documents.pending.length);
  return (
    <ListRow
      icon="file-document-outline"
      title={t('documents.title')}
      subtitle={t(count ? 'documents.waiting' : 'documents.hint', {count})}
      onPress={() => navigation.navigate(ROUTES.DOCUMENTS)}
    />
  );
};

export default DocumentsRow;
