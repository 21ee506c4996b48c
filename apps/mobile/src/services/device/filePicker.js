import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {Problem} from '@telehealth/rules/problems';
import {Platform} from 'react-native';

const APPLE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};
const NOTHING_CHOSEN = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

const pickOne = async (mimeTypes) => {
  const type =
    Platform.OS === 'ios'
      ? mimeTypes?.map((mime) => APPLE_TYPES[mime])
      : mimeTypes;
  try {
    const [file] = await pick({type});
    return file;
  } catch (error) {
    if (NOTHING_CHOSEN.includes(error.code)) {
      return null;
    }
    throw new Problem('file_unreadable');
  }
};

// With no `mimeTypes`, any file may be chosen.
export const chooseFile = async (mimeTypes) => {
  const file = await pickOne(mimeTypes);
  if (!file) {
    return null;
  }
  // Android lends a content:// address, which may be a file in the cloud.
  const [copy] = await keepLocalCopy({
    files: [{uri: file.uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Problem('file_unreadable');
  }
  return {uri: copy.localUri, name: file.name ?? '', type: file.type};
};
