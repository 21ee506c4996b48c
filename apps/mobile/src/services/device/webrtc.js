import {
  MediaStream,
  RTCPeerConnection,
  RTCView,
  mediaDevices,
} from 'react-native-webrtc';

export const rtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
  streamOf: (track) => new MediaStream([track]),
  // Stopping a track here only silences it; `release` frees the device.
  releaseStream: (stream) => stream.release(),
  forgetStream: (stream) => stream.release(false),
};

// On Android a picture shows over another only with a higher zOrder.
export const StreamPicture = ({stream, mirror, fit, onTop, style, testID}) => (
  <RTCView
    streamURL={stream.toURL()}
    mirror={mirror}
    objectFit={fit}
    zOrder={onTop ? 1 : 0}
    style={style}
    testID={testID}
  />
);

// The library plays every remote audio track by itself.
export const StreamSound = () => null;
