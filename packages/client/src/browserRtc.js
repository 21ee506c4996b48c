// The WebRTC implementation that calls take as `rtc`, for a browser.
export const browserRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) =>
    navigator.mediaDevices.getUserMedia(constraints),
  streamOf: (track) => new MediaStream([track]),
  releaseStream: (stream) =>
    stream.getTracks().forEach((track) => track.stop()),
  forgetStream: () => {},
};
