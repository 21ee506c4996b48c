import {createApi} from '@telehealth/client/api';
import {noteServerTime} from './clock';
import {serverAnswers} from './connection';
import {serverAddress} from './device/serverAddress';
import {dropToken, token} from './token';

export const api = createApi({
  baseUrl: serverAddress,
  getToken: token.get,
  onSignedOut: dropToken,
  onServerTime: (serverTime) => {
    noteServerTime(serverTime);
    serverAnswers.set(true);
  },
});
