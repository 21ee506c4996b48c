import {waitFor} from '@testing-library/react-native';
import {createScriptedThread} from '@telehealth/client/testing/scriptedThread';
import {AccessibilityInfo, DeviceEventEmitter, Platform} from 'react-native';
import {socket} from '../src/services/socket';
import {press} from './render';
import {MEMBER, server} from './server';

export const NURSE = {
  id: 'nurse-1',
  name: 'Ana Lima',
  role: 'nurse',
  registryNumber: 'COREN-SP 1',
};

export const expectSoon = (read, value) =>
  waitFor(() => expect(read()).toEqual(value));

// Android's own Back button, or else the header's.
export const goBack = async (label = 'Back') =>
  Platform.OS === 'android'
    ? DeviceEventEmitter.emit('hardwareBackPress')
    : press(label);

export const expectAnnounced = (text) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      text,
    ),
  );

// Puts the member's care thread behind the app's own API client and socket.
export const scriptCareThread = () => {
  const thread = createScriptedThread(MEMBER.careThreadId);
  const path = `/api/threads/${thread.threadId}`;
  const {get, post, upload} = thread.api;
  thread.details.owner = NURSE;
  server.on(`GET ${path}`, () => get(path));
  server.on(`GET ${path}/messages`, ({params}) => get('/messages', params));
  server.on(`POST ${path}/images`, ({body}) => upload(path, {}, body));
  server.on(`POST ${path}/read`, async ({body}) => {
    await post(path, body);
    socket.announce('thread.changed', await get(path));
  });
  server.on('POST /api/disclaimers', '');
  server.on('GET /api/availability', {care: true, psychology: true});
  Object.assign(socket.script, thread.socket.script);
  socket.goOnline();
  return thread;
};
