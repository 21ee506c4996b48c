import {Problem} from '@telehealth/rules/problems';
import {PHOTO_MAX_BYTES} from '@telehealth/rules/schemas/care';
import uuid from 'react-native-uuid';
import {api} from './api';
import {
  discardPicked,
  fileForUpload,
  inspectPicked,
  keepFile,
  removeFile,
} from './device/files';
import {KEEP_OFFLINE, queryClient} from './queries';

const PHOTO_FOLDER = 'chat';
const HISTORY_KEY = ['chatHistory'];

export const threadQuery = (id) => ({
  queryKey: ['thread', id],
  queryFn: () => api.get(`/api/threads/${id}`),
});

queryClient.setQueryDefaults(HISTORY_KEY, KEEP_OFFLINE);

// The end of the care chat, for reading with no network.
export const offlineHistory = {
  read: () => queryClient.getQueryData(HISTORY_KEY),
  write: (snapshot) => queryClient.setQueryData(HISTORY_KEY, snapshot),
};

// Photos that are not sent yet. Each is {file, type}.
export const chatPhotos = {
  keep: async (picked) => {
    if ((await inspectPicked(picked)).sizeBytes > PHOTO_MAX_BYTES) {
      await discardPicked(picked);
      throw new Problem('file_too_large', {
        details: {megabytes: PHOTO_MAX_BYTES / 2 ** 20},
      });
    }
    const file = `${PHOTO_FOLDER}/${uuid.v4()}.jpg`;
    await keepFile(picked, file);
    return {file, type: picked.type};
  },
  toFile: ({file, type}) => fileForUpload(file, type),
  discard: ({file}) => removeFile(file),
  discardAll: () => removeFile(PHOTO_FOLDER),
};
