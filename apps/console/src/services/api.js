import {createApi} from '@telehealth/client/api';
import {dropToken, getToken} from './signIn.js';

let clockOffset = 0;

// The server's clock decides every wait and window, whatever this computer's says.
export const serverNow = () => Date.now() + clockOffset;

export const api = createApi({
  getToken,
  onSignedOut: dropToken,
  onServerTime: (serverTime) => {
    clockOffset = serverTime - Date.now();
  },
});

// The computer forgets the sign-in at once, however long the server takes to hear.
export const signOut = () => {
  Promise.allSettled([api.post('/api/auth/sign-out')]);
  sessionStorage.clear();
  dropToken();
};
