import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, DatedCard, Text} from '../../../components/Common';
import {ROUTES} from '../../../variables/routes';

const styles = StyleSheet.create({edit: {alignSelf: 'flex-end'}});

const EntryCard = ({item: entry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const selfReported = entry.source === 'self';
  return (
    <DatedCard
      date={entry.date}
      showYear
      title={entry.name}
      subtitle={entry.author?.name}
      pill={selfReported && {label: t('record.selfReported')}}>
      {entry.detail ? <Text selectable>{entry.detail}</Text> : null}
      {selfReported && (
        <Button
          variant="text"
          icon="pencil-outline"
          title={t('common.edit')}
          aria-label={t('record.edit', {name: entry.name})}
          style={styles.edit}
          onPress={() =>
            navigation.navigate(ROUTES.RECORD_ENTRY, {kind: entry.kind, entry})
          }
        />
      )}
    </DatedCard>
  );
};

export default EntryCard;
