import {Platform, useColorScheme} from 'react-native';
import MapView, {Marker} from 'react-native-maps';

const GOOGLE_KEY = /^AIza[\w-]{35}$/;
const MARGIN = 1.4;
const LEAST_DEGREES = 0.01;

// Android crashes if the map mounts with no Google key, or with a placeholder.
export const hasStreetMap = () =>
  Platform.OS === 'ios' ||
  GOOGLE_KEY.test(process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

const spanOf = (values) => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, Math.max((most - least) * MARGIN, LEAST_DEGREES)];
};

// `pins` are {id, lat, lng, title, description}. The map opens on `frame`, a list of positions.
export const StreetMap = ({
  pins,
  frame,
  showsMember,
  label,
  onChoose,
  style,
}) => {
  const [latitude, latitudeDelta] = spanOf(frame.map(({lat}) => lat));
  const [longitude, longitudeDelta] = spanOf(frame.map(({lng}) => lng));
  const region = {latitude, longitude, latitudeDelta, longitudeDelta};
  return (
    <MapView
      // A new frame starts a new map; a refresh leaves the member's panning alone.
      key={JSON.stringify(region)}
      initialRegion={region}
      aria-label={label}
      userInterfaceStyle={useColorScheme() === 'dark' ? 'dark' : 'light'}
      showsUserLocation={showsMember}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={style}>
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{latitude: pin.lat, longitude: pin.lng}}
          title={pin.title}
          description={pin.description}
          onCalloutPress={() => onChoose(pin)}
        />
      ))}
    </MapView>
  );
};
