import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/Common';
import {openSettings} from '../../../services/device/permissions';

const NoPosition = ({denied, locating, retry}) => {
  const {t} = useTranslation();
  if (locating) {
    return (
      <EmptyState
        icon="crosshairs-gps"
        title={t('pharmacies.locating')}
        message={t('pharmacies.searchInstead')}
      />
    );
  }
  const reason = denied ? 'denied' : 'noFix';
  return (
    <EmptyState
      icon="map-marker-off-outline"
      title={t(`pharmacies.${reason}`)}
      message={t(`pharmacies.${reason}Hint`)}
      action={{
        variant: 'outline',
        title: t(denied ? 'common.openSettings' : 'common.retry'),
        onPress: () => (denied ? openSettings() : retry()),
      }}
    />
  );
};

export default NoPosition;
