import {NativeModules} from 'react-native';
import {nativeModule} from '../../notifee/system';

// notifee's own JavaScript runs, validators included, over a fake of its native half.
NativeModules.NotifeeApiModule = nativeModule;

module.exports = require('@notifee/react-native/dist/index.js');
