import {QUEUE_LIMIT_MS} from '@telehealth/rules/calls';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {MARIA, openConsoleOnDuty, writeInChat} from './support/calls.js';
import {
  acceptCall,
  photoFile,
  reply,
  replyWithPhoto,
  takeChat,
} from './support/console.js';
import {
  button,
  choose,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  shownText,
  signInOnPhone,
} from './support/phone.js';

// A Monday, 08:00 in São Paulo: an hour before Maria's booked session.
test.use({serverOptions: {now: '2030-03-04T11:00:00Z'}});

// `text` is something that the screen shows once it has loaded.
const check = async (phone, text) => {
  await shownText(phone, text).first().waitFor();
  await expectAccessible(phone, String(text));
};

const visit = async (phone, row, text) => {
  await openRow(phone, row);
  await check(phone, text);
  await goBack(phone);
};

const press = async (phone, name, text) => {
  await button(phone, name).click();
  await check(phone, text);
};

test('axe passes sign-in, the card, the record and More', async ({open}) => {
  const phone = await open('/app/');
  await check(phone, 'Forgot password');
  await button(phone, 'First access').click();
  await press(phone, 'Create password', 'Tell us who you are');
  await goBack(phone);
  await press(phone, 'Forgot password', 'We will send a code');
  await field(phone, 'CPF or e-mail').fill('member@example.com');
  await press(phone, 'Send code', 'Choose a new password');
  await goBack(phone);
  await goBack(phone);

  await signInOnPhone(phone);
  await check(phone, 'Show it at the pharmacy');
  await visit(phone, 'Member card', 'Card number');
  await openTab(phone, 'Care');
  await check(phone, 'Nurses and doctors answer');

  await openTab(phone, 'My Health');
  await check(phone, 'under medical confidentiality');
  await visit(phone, 'Who read my record', 'Each time a professional');
  await openRow(phone, 'My record');
  await check(phone, 'Summary');
  await choose(phone, 'Vaccines');
  await check(phone, 'self-reported');
  await press(phone, 'Add a vaccine', 'Details (optional)');
  await goBack(phone);
  await goBack(phone);

  await openTab(phone, 'More');
  await check(phone, 'Sign out');
  await visit(phone, 'Profile', 'Birth date');
  await visit(phone, 'Change password', 'Current password');
  await visit(phone, 'Recovery e-mail', 'Your password in this app');
  await visit(phone, 'Language', 'Same as the phone');
  await visit(phone, 'My data', 'A copy of your data');
  await press(phone, 'Sign out', 'Sign out?');
});

test('axe passes the chat and the video call', async ({open, server}) => {
  const phone = await openPhone(open);
  await press(phone, 'Video', 'Before your video call');
  await press(phone, 'I understand', 'You are next in the queue');
  await server.advance(QUEUE_LIMIT_MS);
  await check(phone, 'No one could answer');
  await press(phone, 'Use the chat', 'Before you chat');
  await button(phone, 'I understand').click();
  await writeInChat(phone, 'I feel dizzy when I stand up');
  await check(phone, 'Your message stays in the queue.');

  const nurse = await openConsoleOnDuty({open, server}, 'nurse');
  await takeChat(nurse, MARIA);
  await reply(nurse, 'Since when?');
  await replyWithPhoto(nurse, await photoFile());
  await check(phone, 'Since when?');
  await button(phone, 'Open photo').first().click();
  await check(phone, /^Photo$/);
  await goBack(phone);
  await goBack(phone);
  await button(phone, 'Join the queue again').click();
  await shownText(phone, 'You are next in the queue').waitFor();
  await goBack(phone);
  await check(phone, 'Tap to return');
  await acceptCall(nurse, MARIA);
  await check(phone, 'Decline');
  await button(phone, 'Answer').click();
  await phone.getByTestId('remote-video').waitFor();
  await check(phone, 'Hang up');
  await press(phone, 'Hang up', 'Call ended');
});

test('axe passes psychology', async ({open}) => {
  const phone = await openPhone(open);
  await expect(shownText(phone, 'Next session')).toHaveCount(0);
  await openRow(phone, 'Psychology');
  await check(phone, 'Confirmed');
  await button(phone, /09:00.*Confirmed/).click();
  await check(phone, 'Add to calendar');
  await goBack(phone);
  await press(phone, 'Book', 'Time, by your phone’s time zone');
  await goBack(phone);
  await visit(phone, 'My safety plan', 'Meus netos.');
  await visit(phone, 'Emergency contact', 'Phone, with area code');
  await visit(phone, 'My sessions', 'Past');
  await visit(phone, 'Camera and microphone', 'The microphone works');
  await visit(phone, 'Consent', 'Version');
  await press(phone, 'Talk now', 'You are next in the queue');
  await press(phone, 'Write in the session chat', 'Write whatever you like');
});

test('axe passes the screens that stand in the way', async ({open, server}) => {
  const phone = await openPhone(open, {
    login: 'suspended@example.com',
    colorScheme: 'dark',
  });
  await visit(phone, 'Member card', 'Card number');
  await press(phone, 'Video', 'Membership inactive');
  await button(phone, 'Close').click();
  await visit(phone, 'Psychology', 'Membership inactive');

  server.faults.failing = true;
  await openTab(phone, 'My Health');
  await openRow(phone, 'My record');
  await check(phone, 'Try again');
  server.faults.failing = false;

  const answerWith = (path, json) =>
    phone.route(`**/api/${path}`, (route) =>
      route.fulfill({
        json,
        headers: {'x-server-time': String(+server.clock.now())},
      }),
    );
  const card = await (await server.as('suspended')).get('/api/card');
  // A name that is not text makes the card fail as it is drawn.
  await answerWith('card', {...card, name: {}});
  await phone.reload();
  await openRow(phone, 'Member card');
  await check(phone, 'Something went wrong');

  const config = await server.anonymous.get('/api/config');
  await answerWith('config', {...config, minimumAppVersion: '99.0.0'});
  await phone.reload();
  await check(phone, 'Update the app');

  await phone.evaluate(() => localStorage.removeItem('keychain:account-key'));
  await phone.reload();
  await check(phone, 'Your saved data could not be opened');
});
