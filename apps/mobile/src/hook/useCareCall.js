import {useSelector} from 'react-redux';
import i18n from '../locales';
import {requestCall} from '../services/calls';
import {openSettings, requestPermission} from '../services/device/permissions';
import {acceptDisclaimer} from '../store/call/actions';
import {showCareChat} from '../utils/careNavigation';
import {ask, confirm} from '../utils/feedback';
import {useStartCall} from './useStartCall';

// One after the other: the system shows one question at a time.
export const askForDevices = async () => ({
  camera: await requestPermission('camera'),
  microphone: await requestPermission('microphone'),
});

// Resolves to true if the member goes on without the camera.
const explainRefusal = async (device) => {
  const choice = await ask({
    title: i18n.t(`call.denied.${device}`),
    message: i18n.t(`call.denied.${device}Why`),
    choices: [
      {label: i18n.t('common.openSettings'), value: openSettings, icon: 'cog'},
      {
        label: i18n.t('call.care.chat'),
        value: showCareChat,
        icon: 'chat',
        variant: 'outline',
      },
      device === 'camera' && {
        label: i18n.t('call.withoutCamera'),
        value: () => true,
        icon: 'video-off',
        variant: 'outline',
      },
    ].filter(Boolean),
  });
  return choice?.() === true;
};

const agreeToDisclaimer = () =>
  confirm({
    title: i18n.t('disclaimer.videoTitle'),
    message: `${i18n.t('disclaimer.guidance')}\n\n${i18n.t('disclaimer.video')}`,
    confirmLabel: i18n.t('disclaimer.accept'),
  });

// Permissions come first, so that no one waits in a queue they can't leave by video.
export const useCareCall = () => {
  const accepted = useSelector((state) => state.call.disclaimers.video);
  const prepare = async () => {
    const granted = await askForDevices();
    const refused = ['microphone', 'camera'].filter((name) => !granted[name]);
    const device = refused.length > 1 ? 'both' : refused[0];
    if (device && !(await explainRefusal(device))) {
      return null;
    }
    if (!accepted && !(await agreeToDisclaimer())) {
      return null;
    }
    acceptDisclaimer('video');
    return {cameraOff: !granted.camera};
  };
  return useStartCall('care', {prepare, request: () => requestCall('care')});
};
