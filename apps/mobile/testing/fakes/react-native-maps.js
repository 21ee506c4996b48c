import {Platform, View} from 'react-native';

// Google's map throws as it mounts unless the manifest holds a real key.
const MapView = (props) => {
  if (
    Platform.OS === 'android' &&
    !process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY?.startsWith('AIza')
  ) {
    throw new Error('API key not found');
  }
  return <View testID="map" {...props} />;
};

export const Marker = (props) => {
  if (typeof props.coordinate.latitude !== 'number') {
    throw new Error("Error while updating property 'coordinate'");
  }
  return <View testID="marker" {...props} />;
};

export default MapView;
