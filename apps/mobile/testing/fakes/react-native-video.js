import {View} from 'react-native';

// The library's defaults: no controls, and silent if the iPhone's switch says so.
const Video = ({
  controls = false,
  ignoreSilentSwitch = 'inherit',
  ...props
}) => (
  <View
    testID="video"
    controls={controls}
    ignoreSilentSwitch={ignoreSilentSwitch}
    {...props}
  />
);

export default Video;
