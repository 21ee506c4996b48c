import {deviceState} from '../deviceState';
import {CachesDirectoryPath, contentOf} from './@dr.pogodin/react-native-fs';

export const shareSheet = deviceState('shareSheet', {
  shared: [],
  dismisses: false,
});

const open = async ({url, type, failOnCancel = true}) => {
  // Its Android file provider serves only the cache folder.
  if (!url.startsWith(`file://${CachesDirectoryPath}/`)) {
    throw new Error('Failed to find configured root');
  }
  if (shareSheet.dismisses) {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }
  shareSheet.shared.push({
    name: decodeURIComponent(url.split('/').pop()),
    type,
    content: contentOf(url),
  });
  return {success: true};
};

export default {open};
