import {useEffect, useRef} from 'react';
import {View} from 'react-native';

export {browserRtc as rtc} from '@telehealth/client/browserRtc';

const usePlayer = (stream) => {
  const player = useRef(null);
  useEffect(() => {
    player.current.srcObject = stream;
  }, [stream]);
  return player;
};

export const StreamPicture = ({stream, mirror, fit, style, testID}) => {
  const look = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: fit,
    transform: mirror ? 'scaleX(-1)' : 'none',
  };
  return (
    <View style={style}>
      <video
        ref={usePlayer(stream)}
        style={look}
        data-testid={testID}
        autoPlay
        muted
        playsInline
      />
    </View>
  );
};

export const StreamSound = ({stream, speaker}) => {
  const player = usePlayer(stream);
  // A browser has no earpiece, so it plays as softly as one.
  useEffect(() => {
    player.current.volume = speaker ? 1 : 0.3;
  }, [player, speaker]);
  return <audio ref={player} autoPlay />;
};
