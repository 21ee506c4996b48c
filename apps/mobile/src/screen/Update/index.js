import {useTranslation} from 'react-i18next';
import {Slot} from '../../areas';
import {EmergencyNumbers, Notice, Screen} from '../../components/Common';
import CardRow from '../../components/MemberCard/CardRow';
import ServiceLine from '../../components/ServiceLine';
import {useSignedIn} from '../../hook/useAccount';

// An old version keeps what needs no server: the card, alarms and phone numbers.
const Update = () => {
  const {t} = useTranslation();
  return (
    <Screen tab title={t('startUp.update')}>
      <Notice tone="warning" icon="cellphone-arrow-down">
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
