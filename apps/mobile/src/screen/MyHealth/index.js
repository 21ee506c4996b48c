import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {ListRow, Notice, Screen} from '../../components/Common';
import {ROUTES} from '../../variables/routes';

const MyHealth = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.MyHealth')}>
      <View>
        <Slot name="healthRows" />
        <ListRow
          icon="clipboard-pulse-outline"
          title={t('record.title')}
          subtitle={t('record.hint')}
          onPress={() => navigation.navigate(ROUTES.RECORD)}
        />
        <ListRow
          icon="eye-outline"
          title={t('readers.title')}
          onPress={() => navigation.navigate(ROUTES.RECORD_READERS)}
        />
      </View>
      <Notice icon="shield-lock-outline">{t('record.confidentiality')}</Notice>
    </Screen>
  );
};

export default MyHealth;
