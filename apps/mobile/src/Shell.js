import {useTranslation} from 'react-i18next';
import {Slot, fromAreas} from './areas';
import CrashBoundary from './components/CrashBoundary';
import ScreenStack from './components/ScreenStack';
import StartUp from './components/StartUp';
import {useSignedIn} from './hook/useAccount';
import {useAccountRefresh} from './hook/useAccountRefresh';
import {useAnnouncement} from './hook/useAnnouncement';
import {useDeviceState} from './hook/useDeviceState';
import {useOffline} from './hook/useOffline';

// Said once here: every open screen has an offline strip of its own.
const OfflineVoice = () => {
  const {t} = useTranslation();
  useAnnouncement(useOffline() && t('common.offline'));
  return null;
};

// The inner boundary lets a call go on when a screen fails.
const Running = () => {
  useDeviceState();
  useAccountRefresh();
  return (
    <>
      <CrashBoundary>
        <ScreenStack routes={fromAreas('routes')} />
      </CrashBoundary>
      <OfflineVoice />
      <Slot name="deviceLayers" />
      {useSignedIn() && <Slot name="layers" />}
    </>
  );
};

const Shell = () => (
  <StartUp>
    <CrashBoundary>
      <Running />
    </CrashBoundary>
  </StartUp>
);

export default Shell;
