import {createStandInSocket} from '@telehealth/client/testing/standInSocket';

// The app's socket is the stand-in, which a test scripts through services/socket.
export const createSocket = () => createStandInSocket();
export const socketUrl = String;
