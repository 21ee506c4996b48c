import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Slot} from '../../areas';
import {
  Button,
  EmergencyNumbers,
  Notice,
  Screen,
} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';
import ServiceLine from '../../components/ServiceLine';
import {useConfig, useSignedIn} from '../../hook/useAccount';
import {openLink} from '../../services/device/links';
import {toast} from '../../utils/feedback';

// An old version keeps what needs no server: the card, alarms and phone numbers.
const Update = () => {
  const {t} = useTranslation();
  const storeUrl = useConfig().storeUrls?.[Platform.OS];
  const openStore = async () =>
    (await openLink(storeUrl)) || toast(t('startUp.noStore'));
  return (
    <Screen tab title={t('startUp.update')}>
      <Notice
        tone="warning"
        icon="cellphone-arrow-down"
        action={
          storeUrl && (
            <Button title={t('startUp.openStore')} onPress={openStore} />
          )
        }>
        {t('startUp.updateHint')}
      </Notice>
      {useSignedIn() && <CardRow />}
      <Slot name="signInRows" />
      <ServiceLine />
      <EmergencyNumbers />
    </Screen>
  );
};

export default Update;
