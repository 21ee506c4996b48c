import {requestCall} from '../services/calls';
import {acceptDisclaimer} from '../store/call/actions';
import {askForDevices} from './useCareCall';
import {useStartCall} from './useStartCall';

// Nothing stands in the way. The disclaimer is beside the button, and a member
// who refuses the camera and microphone still has the session's chat.
const prepare = async () => {
  const {camera} = await askForDevices();
  acceptDisclaimer('video');
  return {cameraOff: !camera};
};

export const useTalkNow = () =>
  useStartCall('psychology', {
    prepare,
    request: () => requestCall('psychology'),
  });
