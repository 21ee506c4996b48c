import {deviceState} from '../../deviceState';

const listeners = new Set();

// `isConnected` is null until the system has reported.
export const network = deviceState('network', {
  isConnected: true,
  settings: {},
});

export const setConnected = (isConnected) => {
  network.isConnected = isConnected;
  listeners.forEach((listener) => listener({isConnected}));
};

export default {
  // As in the library, configuring drops the listeners added before it.
  configure: (settings) => {
    network.settings = settings;
    listeners.clear();
  },
  addEventListener: (listener) => {
    listeners.add(listener);
    listener({isConnected: network.isConnected});
    return () => listeners.delete(listener);
  },
};
