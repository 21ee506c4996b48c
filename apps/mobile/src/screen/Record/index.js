import {useQuery} from '@tanstack/react-query';
import {SELF_REPORTED_KINDS} from '@telehealth/rules/schemas/record';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import layout from '../../assets/styles/partials/layout';
import {
  Button,
  Chips,
  Notice,
  QueryList,
  Screen,
} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {recordQuery} from '../../services/record';
import {ROUTES} from '../../variables/routes';
import ContactCard from './_Partials/ContactCard';
import EntryCard from './_Partials/EntryCard';

const SECTION_ICONS = {
  contact: 'message-text-outline',
  medicine: 'pill',
  vaccine: 'needle',
  exam: 'test-tube',
};

const styles = StyleSheet.create({
  chip: {flexGrow: 1, minWidth: '48%'},
});

const itemsIn = (section, {contacts, entries}) =>
  section === 'contact'
    ? contacts
    : entries.filter(({kind}) => kind === section);

const Record = ({navigation}) => {
  const {t} = useTranslation();
  const [section, setSection] = useState('contact');
  const query = useQuery(recordQuery(useMember().id));
  const Row = section === 'contact' ? ContactCard : EntryCard;

  const header = (
    <View style={layout.stack}>
      <Chips
        label={t('record.sections')}
        options={Object.keys(SECTION_ICONS).map((value) => ({
          value,
          label: t(`record.${value}.section`),
        }))}
        value={section}
        onChange={setSection}
        chipStyle={styles.chip}
      />
      {query.data?.limited && (
        <Notice icon="shield-lock-outline">{t('record.limited')}</Notice>
      )}
    </View>
  );
  const addButton = SELF_REPORTED_KINDS.includes(section) && (
    <Button
      icon="plus"
      title={t(`record.${section}.add`)}
      onPress={() => navigation.navigate(ROUTES.RECORD_ENTRY, {kind: section})}
    />
  );
  return (
    <Screen title={t('record.title')} scroll={false} footer={addButton}>
      <QueryList
        query={query}
        items={query.data && itemsIn(section, query.data)}
        renderItem={({item}) => <Row item={item} />}
        ListHeaderComponent={header}
        empty={{
          icon: SECTION_ICONS[section],
          title: t(`record.${section}.empty`),
          message: t(`record.${section}.emptyHint`),
        }}
      />
    </Screen>
  );
};

export default Record;
