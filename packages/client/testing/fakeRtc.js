const fakeStream = (kind) => {
  const track = {kind, enabled: true};
  return {getTracks: () => [track]};
};

// Keeps the rules that bite in a real one: no candidate before a remote
// description, and no answer without an offer. It connects once it has both
// descriptions and a candidate of the same ICE generation.
export class FakePeerConnection {
  connectionState = 'new';
  transceivers = [];
  offers = [];
  candidates = [];
  generation = 0;

  constructor(network, configuration) {
    Object.assign(this, {network, configuration});
  }

  addTransceiver(kind) {
    const sender = {
      track: null,
      setStreams: () => {},
      replaceTrack: async (track) => (sender.track = track),
    };
    this.transceivers.push({sender, receiver: {track: {kind}}});
    return this.transceivers.at(-1);
  }

  getTransceivers = () => this.transceivers;

  sending = (kind) =>
    this.transceivers.find(({receiver}) => receiver.track.kind === kind).sender
      .track;

  async createOffer({iceRestart}) {
    this.offers.push({iceRestart});
    return {type: 'offer', sdp: String(++this.generation)};
  }

  createAnswer = async () => ({type: 'answer', sdp: this.remote.sdp});

  async setLocalDescription(description) {
    this.local = description;
    const candidate = {candidate: description.sdp};
    this.onicecandidate?.({candidate: {...candidate, toJSON: () => candidate}});
    this.tryToConnect();
  }

  async setRemoteDescription(description) {
    if (description.type === 'answer' && description.sdp !== this.local?.sdp) {
      throw new Error('The answer matches no offer');
    }
    if (!this.remote) {
      if (description.type === 'offer') {
        ['audio', 'video'].forEach((kind) => this.addTransceiver(kind));
      }
      this.transceivers.forEach(({receiver}) => this.ontrack(receiver));
    }
    this.remote = description;
  }

  async addIceCandidate({candidate}) {
    if (candidate !== this.remote?.sdp) {
      throw new Error('The candidate came before its description');
    }
    this.candidates.push(candidate);
    this.tryToConnect();
  }

  tryToConnect() {
    if (this.network.up && this.candidates.includes(this.local?.sdp)) {
      this.become('connected');
    }
  }

  become(connectionState) {
    this.connectionState = connectionState;
    this.onconnectionstatechange?.();
  }

  close() {
    this.connectionState = 'closed';
  }
}

// `devices.audio` and `devices.video` run before each grant, and may wait or throw.
export const createFakeRtc = (network = {up: true}) => {
  const connections = [];
  const liveStreams = new Set();
  const devices = {};
  return {
    connections,
    liveStreams,
    devices,
    createPeerConnection: (configuration) => {
      connections.push(new FakePeerConnection(network, configuration));
      return connections.at(-1);
    },
    getUserMedia: async (constraints) => {
      const [kind] = Object.keys(constraints);
      await devices[kind]?.(constraints[kind]);
      const stream = fakeStream(kind);
      liveStreams.add(stream);
      return stream;
    },
    streamOf: (track) => ({getTracks: () => [track]}),
    releaseStream: (stream) => liveStreams.delete(stream),
    forgetStream: () => {},
  };
};
