import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {Screen} from '../../components/Common';

const MyHealth = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.MyHealth')}>
      <View>
        <Slot name="healthRows" />
      </View>
    </Screen>
  );
};

export default MyHealth;
