import {scriptCareThread} from '../../../testing/care';
import {expectText, press, renderApp} from '../../../testing/render';

const mockLoaded = [];
jest.mock('react-native-gifted-chat', () => mockLoaded.push('chat'));
jest.mock('react-native-webrtc', () => mockLoaded.push('webrtc'));

test('the chat and WebRTC libraries stay unloaded until they are opened', async () => {
  scriptCareThread();
  await renderApp();
  await expectText('Video');
  expect(mockLoaded).toEqual([]);

  await press('Chat');
  await press('I understand');
  await expectText('How can we help?');
  expect(mockLoaded).toEqual(['chat']);
});
