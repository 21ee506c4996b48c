import {createSocket, socketUrl} from '@telehealth/client/socket';
import {dropToken, getToken} from './signIn.js';

export const socket = createSocket({
  url: socketUrl(location.origin),
  getToken,
  onSignedOut: dropToken,
});
