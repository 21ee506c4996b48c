import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {Screen} from '../../components/Common';

const More = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.More')}>
      <View>
        <Slot name="moreRows" />
      </View>
    </Screen>
  );
};

export default More;
