import {disk} from '@dr.pogodin/react-native-fs';
import {Problem} from '@telehealth/rules/problems';
import {screen, waitFor} from '@testing-library/react-native';
import {MESSAGE_MAX_LENGTH} from '@telehealth/rules/schemas/care';
import {AccessibilityInfo} from 'react-native';
import {
  expectAnnounced,
  expectSoon,
  scriptCareThread,
} from '../../../testing/care';
import {expectText, fillIn, press, renderApp} from '../../../testing/render';
import {MEMBER, server} from '../../../testing/server';
import {fromAreas} from '../../areas';
import {offlineHistory} from '../../services/chat';
import {socket} from '../../services/socket';
import {store} from '../../store';
import {formatTime} from '../../utils/format';
import {problemMessage} from '../../utils/problems';

// Every bubble writes its time, so this counts their renders.
jest.mock('../../utils/format', () => {
  const format = jest.requireActual('../../utils/format');
  return {...format, formatTime: jest.fn(format.formatTime)};
});

let thread;
const keptPhotos = () =>
  [...disk.files.keys()].filter((path) => path.includes('/chat/'));

beforeEach(() => {
  thread = scriptCareThread();
});

const openChat = async () => {
  await press('Chat');
  await press('I understand');
};

const startInChat = async () => {
  await renderApp();
  await openChat();
  await screen.findByLabelText('Message');
};

test('the disclaimer comes once, and is recorded when the network allows', async () => {
  await renderApp();
  await press('Chat');
  server.reachable = false;
  await press('I understand');
  await press('Back');
  await press('Chat');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();

  server.reachable = true;
  socket.goOnline();
  await expectSoon(
    () => server.sentTo('POST /api/disclaimers').map(({body}) => body),
    [{channel: 'chat', version: 1}],
  );
});

test('5,000 messages mount a few rows, and typing on either side renders none', async () => {
  await renderApp();
  offlineHistory.write({thread: null, messages: thread.reply(5000)});
  await openChat();
  await expectText('Reply 5000');
  await expectText('Nurse · COREN-SP 1');
  expect(screen.getAllByTestId('message').length).toBeLessThan(50);
  expect(offlineHistory.read().messages).toHaveLength(50);

  expect(formatTime).toHaveBeenCalled();
  formatTime.mockClear();
  await fillIn({Message: 'Hel'});
  socket.announce('typing', {threadId: thread.threadId});
  await expectText('Ana is typing…');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hel');
  expect(formatTime).not.toHaveBeenCalled();
});

test('a reply is read aloud in the chat, and counted as unread outside it', async () => {
  await startInChat();
  socket.announce('message.new', thread.reply()[0]);
  await expectText('Reply 1');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Ana Lima: Reply 1',
  );
  await expectSoon(() => thread.reads, [1]);

  await press('Back');
  await screen.findByRole('button', {name: 'Chat'});
  thread.reply(2).forEach((message) => socket.announce('message.new', message));
  await expectText('New message from Ana Lima');
  await screen.findByRole('tab', {name: 'Care, 2 unread'});
  await press('Chat, 2 unread');
  await expectSoon(() => thread.reads.at(-1), 3);
});

test('earlier messages that fail to load say so, and new ones still count as read', async () => {
  await renderApp();
  offlineHistory.write({thread: null, messages: thread.reply(3).slice(1)});
  await openChat();
  await expectSoon(() => thread.reads, [3]);
  server.on(
    `GET /api/threads/${thread.threadId}/messages`,
    new Problem('unexpected'),
  );
  await press('Earlier messages');
  await expectText(problemMessage({code: 'unexpected'}));
  socket.announce('message.new', thread.reply()[0]);
  await expectSoon(() => thread.reads, [3, 4]);
});

test('a psychologist’s reply is told on any screen, and opens its own chat', async () => {
  await startInChat();
  socket.announce('message.new', {
    threadId: 'session-thread',
    senderName: 'Helena Duarte',
    senderRole: 'psychologist',
  });
  await expectText('New message from Helena Duarte');
  await press('Read');
  await expectText('Only you and your psychologist');
});

test('an unsent photo is kept and counted for sign-out, and deleted once sent', async () => {
  await startInChat();
  socket.goOffline();
  await press('Attach a photo');
  await press('Choose from photos');
  await expectText('Photo ready to send');
  const unsent = () =>
    fromAreas('countUnsent').map((count) => count(store.getState()));
  expect(unsent()).toContain(1);
  await press('Send');
  await expectText('not sent');
  expect(unsent()).toContain(1);
  expect(keptPhotos()).toHaveLength(1);

  socket.goOnline();
  await screen.findByLabelText('sent');
  expect(thread.stored).toMatchObject([{imageUrl: '/api/images/image-1'}]);
  await waitFor(() => expect(keptPhotos()).toEqual([]));
});

test('an unsent message can be deleted, and then never goes', async () => {
  await startInChat();
  socket.goOffline();
  await fillIn({Message: 'Never mind'});
  await press('Send');
  await press('Delete');
  await expectText('Delete this unsent message?');
  await press('Delete message');
  await expectText('How can we help?');
  socket.goOnline();
  expect(thread.stored).toEqual([]);
});

test('a message that is too long says so and stays in the box', async () => {
  await startInChat();
  const text = 'a'.repeat(MESSAGE_MAX_LENGTH + 1);
  await fillIn({Message: text});
  await expectText('A message can have at most 4,000 characters');
  await expectAnnounced('A message can have at most 4,000 characters');
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a suspension closes the open chat at once', async () => {
  await startInChat();
  server.on('GET /api/me', {...MEMBER, status: 'suspended'});
  socket.announce('stale', {what: 'me'});
  await expectText('Membership inactive');
  expect(screen.queryByLabelText('Message')).toBeNull();
});
