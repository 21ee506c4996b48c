import {Platform} from 'react-native';
import {deviceState} from '../../deviceState';
import {leaveInCache} from '../@dr.pogodin/react-native-fs';

// `next` is the {name, type, content} that the member picks, or null to cancel.
// With no content it is a cloud file that cannot be fetched.
export const documentPicker = deviceState('documentPicker', {
  next: null,
  count: 0,
});

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
};

const fail = (code) => {
  throw Object.assign(new Error(code), {code});
};

export const pick = async ({type = []}) => {
  // Android takes MIME types, and iOS uniform type identifiers.
  if (type.some((one) => one.includes('/') !== (Platform.OS === 'android'))) {
    fail(errorCodes.UNABLE_TO_OPEN_FILE_TYPE);
  }
  const file = documentPicker.next ?? fail(errorCodes.OPERATION_CANCELED);
  return [
    {
      uri: 'content://documents/1',
      name: file.name,
      type: file.type,
      size: null,
    },
  ];
};

// A failed copy resolves too.
export const keepLocalCopy = async ({files: [{uri, fileName}]}) => {
  const {content} = documentPicker.next;
  return [
    content === undefined
      ? {status: 'error', sourceUri: uri, copyError: 'No input stream'}
      : {
          status: 'success',
          sourceUri: uri,
          localUri: leaveInCache(
            `copy ${++documentPicker.count}/${fileName}`,
            content,
          ),
        },
  ];
};
