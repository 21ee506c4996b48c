import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Slot} from '../../areas';
import {Screen} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';

const Benefits = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.Benefits')}>
      <CardRow />
      <View>
        <Slot name="benefitRows" />
      </View>
    </Screen>
  );
};

export default Benefits;
