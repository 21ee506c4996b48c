import {Platform} from 'react-native';
import {deviceState} from '../../deviceState';
import {permissions, RESULTS} from '../react-native-permissions';

// `coords` is null while the phone's location switch is off.
export const location = deviceState('location', {
  coords: null,
  configuration: null,
});

const neededFor = ({enableHighAccuracy}) =>
  Platform.select({
    ios: 'LOCATION_WHEN_IN_USE',
    android: `ACCESS_${enableHighAccuracy ? 'FINE' : 'COARSE'}_LOCATION`,
  });

export default {
  setRNConfiguration: (configuration) => {
    location.configuration = {
      enableBackgroundLocationUpdates: true,
      ...configuration,
    };
  },
  getCurrentPosition: async (success, error, options = {}) =>
    location.coords &&
    permissions.statuses[neededFor(options)] === RESULTS.GRANTED
      ? success({coords: location.coords, timestamp: Date.now()})
      : error({code: 2, message: 'No location provider available.'}),
};
