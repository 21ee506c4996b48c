import {View} from 'react-native';

const FILL = {width: '100%', height: '100%'};

export const VideoPlayer = ({uri, label, style, onError}) => (
  <View style={style}>
    <video
      src={uri}
      controls
      autoPlay
      playsInline
      aria-label={label}
      style={FILL}
      onError={onError}
    />
  </View>
);
