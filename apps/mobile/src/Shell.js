import {Slot, fromAreas} from './areas';
import AppNavigation from './components/AppNavigation';
import CrashBoundary from './components/CrashBoundary';
import StartUp from './components/StartUp';
import {useSignedIn} from './hook/useAccount';
import {useAccountRefresh} from './hook/useAccountRefresh';
import {useDeviceState} from './hook/useDeviceState';

// The inner boundary lets a call go on when a screen fails.
const Running = () => {
  useDeviceState();
  useAccountRefresh();
  return (
    <>
      <CrashBoundary>
        <AppNavigation routes={fromAreas('routes')} />
      </CrashBoundary>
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
