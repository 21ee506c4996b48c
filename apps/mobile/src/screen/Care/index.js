import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {EmergencyNumbers, Notice, Screen, Text} from '../../components/Common';
import CallAction from '../../components/ServiceLine/CallAction';

const Care = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.Care')}>
      <View>
        <Text color="muted">{t('care.intro')}</Text>
        <CallAction />
        <Slot name="careActions" />
        <Slot name="careRows" />
      </View>
      <EmergencyNumbers />
      <Notice>{t('care.limits')}</Notice>
    </Screen>
  );
};

export default Care;
