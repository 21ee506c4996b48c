import {Problem} from '@telehealth/rules/problems';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {requestPermission} from './permissions';

// Large enough to read a prescription, small enough for a weak connection.
// The library turns HEIC into JPEG only in this mode and below full quality.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const toPicked = ({didCancel, errorCode, assets}, failure) => {
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0];
  if (errorCode || !photo?.uri) {
    throw new Problem(failure);
  }
  return {uri: photo.uri, name: photo.fileName, type: photo.type};
};

export const choosePhoto = async () =>
  toPicked(await launchImageLibrary(OPTIONS), 'file_unreadable');

export const takePhoto = async () => {
  if (!(await requestPermission('camera'))) {
    throw new Problem('camera_denied');
  }
  return toPicked(await launchCamera(OPTIONS), 'camera_unavailable');
};
