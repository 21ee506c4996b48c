import Video from 'react-native-video';

// Mounted once the member asks to watch, so it starts at once.
export const VideoPlayer = ({uri, label, style, onError}) => (
  <Video
    source={{uri}}
    controls
    resizeMode="contain"
    ignoreSilentSwitch="ignore"
    accessibilityLabel={label}
    style={style}
    onError={onError}
  />
);
