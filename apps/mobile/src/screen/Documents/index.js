import {
  DOCUMENT_KINDS,
  MAX_DOCUMENTS,
} from '@telehealth/rules/schemas/documents';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Chips, QueryList, Screen} from '../../components/Common';
import {useDocuments} from '../../hook/useDocuments';
import {ask} from '../../utils/feedback';
import {problemMessage} from '../../utils/problems';
import {ROUTES} from '../../variables/routes';
import DocumentCard from './_Partials/DocumentCard';

const renderItem = ({item}) => <DocumentCard document={item} />;

const Documents = ({navigation}) => {
  const {t} = useTranslation();
  const {query, documents} = useDocuments();
  const [kind, setKind] = useState('all');

  const add = () =>
    documents.length >= MAX_DOCUMENTS
      ? ask({title: problemMessage({code: 'too_many_documents'})})
      : navigation.navigate(ROUTES.NEW_DOCUMENT, {
          kind: kind === 'all' ? DOCUMENT_KINDS[0] : kind,
        });

  return (
    <Screen
      title={t('documents.title')}
      scroll={false}
      footer={<Button icon="plus" title={t('documents.add')} onPress={add} />}>
      <QueryList
        query={query}
        items={documents.filter((document) =>
          ['all', document.kind].includes(kind),
        )}
        renderItem={renderItem}
        ListHeaderComponent={
          <Chips
            label={t('documents.filter')}
            value={kind}
            onChange={setKind}
            options={['all', ...DOCUMENT_KINDS].map((value) => ({
              value,
              label: t(`documents.kinds.${value}`),
            }))}
          />
        }
        empty={{
          icon: 'file-document-outline',
          title: t(`documents.empty.${kind}`),
          message: t('documents.emptyHint'),
        }}
      />
    </Screen>
  );
};

export default Documents;
