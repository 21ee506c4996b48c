import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components/Common';
import {useDocuments} from '../../hook/useDocuments';
import OpenDocument from './_Partials/OpenDocument';

const Document = ({route}) => {
  const {t} = useTranslation();
  const {documents} = useDocuments({enabled: false});
  const document = documents.find(({id}) => id === route.params.id);
  return document ? (
    <OpenDocument document={document} />
  ) : (
    <Screen title={t('documents.title')}>
      <EmptyState icon="trash-can-outline" title={t('documents.deleted')} />
    </Screen>
  );
};

export default Document;
