// The key of what the professional most needs to know of the call, or null.
export const callNotice = ({call, isHere}, media) => {
  if (call.state === 'ringing') {
    return 'ringing';
  }
  if (!isHere) {
    return 'elsewhere';
  }
  if (media?.status !== 'connected') {
    return media?.status ?? 'waiting';
  }
  const {muted, cameraOff, audioOnly, paused} = media.peer ?? {};
  const notices = {
    peerMuted: muted,
    audioOnly: audioOnly || media.audioOnly,
    peerCameraOff: cameraOff,
    peerPaused: paused,
    cameraFailed: media.cameraFailed,
  };
  return Object.keys(notices).find((name) => notices[name]) ?? null;
};

export const remotePicture = (media) =>
  media?.peer?.cameraOff || media?.audioOnly ? null : media?.remoteVideo;
