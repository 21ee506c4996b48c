import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {exportFile, removeFile, writeText} from './files';

const FILE = 'event.ics';

// Opens an iCalendar event, which the system offers to add with no permission.
// A share sheet would not do: calendar apps are not listed in it.
export const addToCalendar = async (event) => {
  await writeText(FILE, event);
  const uri = await exportFile(FILE, FILE).finally(() => removeFile(FILE));
  const path = decodeURIComponent(uri.replace('file://', ''));
  await (Platform.OS === 'android'
    ? BlobUtil.android.actionViewIntent(path, 'text/calendar')
    : BlobUtil.ios.presentPreview(path));
};
