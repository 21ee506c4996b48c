import Geolocation from '@react-native-community/geolocation';
import {positionFrom} from './positionFrom';

// Left alone, the library asks for permission itself and follows the member in the background.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const currentPosition = () => positionFrom(Geolocation);
