import {Slot, fromAreas} from './areas';
import AppNavigation from './components/AppNavigation';
import StartUp from './components/StartUp';
import {useSignedIn} from './hook/useAccount';
import {useAccountRefresh} from './hook/useAccountRefresh';
import {useDeviceState} from './hook/useDeviceState';

const Running = () => {
  useDeviceState();
  useAccountRefresh();
  return (
    <>
      <AppNavigation routes={fromAreas('routes')} />
      <Slot name="deviceLayers" />
      {useSignedIn() && <Slot name="layers" />}
    </>
  );
};

const Shell = () => (
  <StartUp>
    <Running />
  </StartUp>
);

export default Shell;
