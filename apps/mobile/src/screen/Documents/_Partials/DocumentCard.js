import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {DatedCard, Text} from '../../../components/Common';
import {problemMessage} from '../../../utils/problems';
import {ROUTES} from '../../../variables/routes';

const DocumentCard = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, kind, title, issuedOn, issuer, notSynced, refusal} = document;
  return (
    <DatedCard
      showYear
      date={issuedOn}
      title={title}
      subtitle={[t(`documents.kind.${kind}`), issuer]
        .filter(Boolean)
        .join(' · ')}
      pill={notSynced && {label: t('documents.notSynced'), tone: 'warning'}}
      onPress={() => navigation.navigate(ROUTES.DOCUMENT, {id})}>
      {refusal && (
        <Text variant="label" color="danger">
          {problemMessage(refusal)}
        </Text>
      )}
    </DatedCard>
  );
};

export default DocumentCard;
