import {Platform} from 'react-native';
import {deviceState} from '../deviceState';
import {readFile} from './@dr.pogodin/react-native-fs';

// `opened` is what other apps were handed. `hasViewer` is whether any takes it.
export const viewer = deviceState('viewer', {opened: [], hasViewer: true});

// Each takes a bare path, and rejects on the other system.
const openOn = (system) => async (path, type) => {
  if (Platform.OS !== system || path.startsWith('file:') || !viewer.hasViewer) {
    throw new Error('ENOAPP');
  }
  viewer.opened.push({path, type, text: await readFile(path, 'utf8')});
};

export default {
  android: {actionViewIntent: openOn('android')},
  ios: {presentPreview: openOn('ios')},
};
