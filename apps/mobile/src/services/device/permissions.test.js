import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {hasPermission, openSettings, requestPermission} from './permissions';

const {permissions, resetPermissions} = library;

beforeEach(() => resetPermissions());

test.each(['camera', 'microphone', 'location'])(
  '%s is asked for only on request, and then held',
  async (name) => {
    expect(await hasPermission(name)).toBe(false);
    expect(permissions.dialogs).toEqual([]);
    expect(await requestPermission(name)).toBe(true);
    expect(await hasPermission(name)).toBe(true);
  },
);

test('a refusal stays one after the system stops asking, until Settings grants it', async () => {
  resetPermissions({CAMERA: false});
  for (let attempt = 0; attempt < 3; attempt++) {
    expect(await requestPermission('camera')).toBe(false);
  }
  await openSettings();
  expect(library.openSettings).toHaveBeenCalledWith('application');
  permissions.statuses.CAMERA = 'granted';
  expect(await hasPermission('camera')).toBe(true);
});

test('an approximate location is enough', async () => {
  resetPermissions({ACCESS_FINE_LOCATION: false});
  expect(await requestPermission('location')).toBe(true);
  expect(permissions.dialogs).toHaveLength(Platform.OS === 'android' ? 2 : 1);
});
