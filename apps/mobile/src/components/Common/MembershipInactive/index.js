import {useTranslation} from 'react-i18next';
import EmergencyNumbers from '../EmergencyNumbers';
import EmptyState from '../EmptyState';

const MembershipInactive = () => {
  const {t} = useTranslation();
  return (
    <>
      <EmptyState
        icon="account-off-outline"
        tone="danger"
        title={t('membership.inactive')}
        message={t('membership.inactiveHint')}
      />
      <EmergencyNumbers />
    </>
  );
};

export default MembershipInactive;
