import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {SPACE} from '../../../assets/styles/variables';
import {Button, Notice, Pill, Text} from '../../../components/Common';
import {retryDocument} from '../../../store/documents/actions';
import {formatDate} from '../../../utils/format';
import {problemMessage} from '../../../utils/problems';

const Details = ({document}) => {
  const {t} = useTranslation();
  const {id, kind, issuedOn, issuer, notes, notSynced, refusal} = document;
  return (
    <ScrollView
      style={styles.frame}
      contentContainerStyle={[layout.tight, styles.content]}>
      {refusal && (
        <Notice
          tone="danger"
          action={
            <Button
              variant="outline"
              title={t('common.retry')}
              onPress={() => retryDocument(id)}
            />
          }>
          {problemMessage(refusal)}
        </Notice>
      )}
      <Text variant="strong">
        {[t(`documents.kind.${kind}`), formatDate(issuedOn), issuer]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      {notes ? <Text>{notes}</Text> : null}
      {notSynced && <Pill tone="warning" label={t('documents.notSynced')} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  frame: {flexGrow: 0, maxHeight: '35%'},
  content: {paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm},
});

export default Details;
