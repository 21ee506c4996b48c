import {createSocket, socketUrl} from '@telehealth/client/socket';
import {noteServerTime} from './clock';
import {serverAddress} from './device/serverAddress';
import {dropToken, token} from './token';

export const socket = createSocket({
  url: socketUrl(serverAddress),
  getToken: token.get,
  onSignedOut: dropToken,
  onServerTime: noteServerTime,
});

// `listeners` maps announcements to functions. Returns the function that stops.
export const listenTo = (listeners) => {
  const stops = Object.entries(listeners).map(([event, listener]) =>
    socket.on(event, listener),
  );
  return () => stops.forEach((stop) => stop());
};
