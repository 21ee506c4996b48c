import {Platform} from 'react-native';
import {deviceState} from '../deviceState';
import {modals} from '../Modal';
import {heicBytes, jpegBytes} from '../sampleFiles';
import {leaveInCache} from './@dr.pogodin/react-native-fs';
import {statusOf} from './react-native-permissions';

// `next` is what the member does: 'photo' (shot in HEIC), 'cancel' or an error code.
export const imagePicker = deviceState('imagePicker', {
  next: 'photo',
  count: 0,
});

// The library never rejects, and names the file .jpg whatever it holds.
export const launchImageLibrary = async ({quality = 1}) => {
  // iOS opens the picker on top of a modal, and dismisses it along with that.
  if (Platform.OS === 'ios' && modals.presented > 0) {
    return {didCancel: true};
  }
  if (imagePicker.next !== 'photo') {
    return imagePicker.next === 'cancel'
      ? {didCancel: true}
      : {errorCode: imagePicker.next};
  }
  const fileName = `rn_image_picker_lib_temp_${++imagePicker.count}.jpg`;
  const bytes = quality < 1 ? jpegBytes() : heicBytes();
  return {
    assets: [
      {
        uri: leaveInCache(fileName, bytes),
        fileName,
        type: 'image/jpg',
        fileSize: bytes.length,
      },
    ],
  };
};

export const launchCamera = async (options) =>
  statusOf(`${Platform.OS}.permission.CAMERA`) === 'granted'
    ? launchImageLibrary(options)
    : {errorCode: 'others'};
