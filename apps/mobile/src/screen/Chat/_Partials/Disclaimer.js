import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {
  Button,
  EmergencyNumbers,
  Screen,
  Text,
} from '../../../components/Common';
import {acceptDisclaimer} from '../../../store/call/actions';

const Disclaimer = () => {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('chat.title')}
      footer={
        <Button
          title={t('disclaimer.accept')}
          onPress={() => acceptDisclaimer('chat')}
        />
      }>
      <View style={layout.stack}>
        <Text role="heading" variant="display">
          {t('disclaimer.chatTitle')}
        </Text>
        <Text variant="large">{t('disclaimer.guidance')}</Text>
        <Text color="muted">{t('disclaimer.chat')}</Text>
      </View>
      <EmergencyNumbers />
    </Screen>
  );
};

export default Disclaimer;
