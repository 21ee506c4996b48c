import {FakePeerConnection} from '@telehealth/client/testing/fakeRtc';
import {Platform, View} from 'react-native';
import {deviceState} from '../deviceState';
import {requestMultiple} from './react-native-permissions';

// `capturing` holds the tracks whose device is open.
export const webrtc = deviceState('webrtc', {
  capturing: new Set(),
  connections: [],
  network: {up: true},
  streamCount: 0,
});

const PERMISSIONS = {
  audio: Platform.OS === 'ios' ? 'MICROPHONE' : 'RECORD_AUDIO',
  video: 'CAMERA',
};

export class MediaStream {
  tag = `stream-${++webrtc.streamCount}`;

  constructor(tracks) {
    this.tracks = tracks;
  }

  getTracks = () => [...this.tracks];
  toURL = () => this.tag;

  release(releaseTracks = true) {
    const tracks = this.tracks.splice(0);
    if (releaseTracks) {
      tracks.forEach((track) => webrtc.capturing.delete(track));
    }
  }
}

export class RTCPeerConnection extends FakePeerConnection {
  constructor(configuration) {
    super(webrtc.network, configuration);
    webrtc.connections.push(this);
  }

  getStats = async () => new Map();

  // The library's senders have no setStreams.
  addTransceiver(kind) {
    const transceiver = super.addTransceiver(kind);
    delete transceiver.sender.setStreams;
    return transceiver;
  }
}

export const mediaDevices = {
  getUserMedia: async (constraints) => {
    const [kind] = Object.keys(constraints);
    // The library asks for the permission itself.
    const permission = `${Platform.OS}.permission.${PERMISSIONS[kind]}`;
    if ((await requestMultiple([permission]))[permission] !== 'granted') {
      throw {name: 'SecurityError', message: 'Permission denied.'};
    }
    const track = {
      kind,
      facingMode: constraints.video?.facingMode,
      enabled: true,
      // As in the library, this leaves the device open.
      stop: () => (track.enabled = false),
    };
    webrtc.capturing.add(track);
    return new MediaStream([track]);
  },
};

export const RTCView = (props) => <View {...props} />;
