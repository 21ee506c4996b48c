import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Slot} from '../../areas';
import {SPACE} from '../../assets/styles/variables';
import {EmergencyNumbers, Notice, Screen, Text} from '../../components/Common';
import CallAction from '../../components/ServiceLine/CallAction';

const styles = StyleSheet.create({intro: {marginBottom: SPACE.sm}});

const Care = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('tabs.Care')}>
      <View>
        <Text color="muted" style={styles.intro}>
          {t('care.intro')}
        </Text>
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
