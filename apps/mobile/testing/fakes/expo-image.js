import {View} from 'react-native';
import {deviceState} from '../deviceState';

export const imageCaches = deviceState('imageCaches', {
  memory: new Set(),
  disk: new Set(),
});

// The library writes to disk unless told not to.
export const Image = ({cachePolicy = 'disk', ...props}) => {
  if (props.source?.uri && cachePolicy !== 'none') {
    cachePolicy
      .split('-')
      .forEach((cache) => imageCaches[cache].add(props.source.uri));
  }
  return <View testID="expo-image" {...props} />;
};

Image.clearMemoryCache = async () => imageCaches.memory.clear();
