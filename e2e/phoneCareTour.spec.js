import {FAIL_AFTER_MS} from '@telehealth/client/callConnection';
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
  PASSWORD,
  button,
  choose,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  pickFile,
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

const answer = (phone, name) => button(phone.getByRole('dialog'), name).click();

// Checks the dialog that the button `name` opens, and leaves it by `way`.
const peek = async (phone, name, text, way = 'Cancel') => {
  await press(phone, name, text);
  await answer(phone, way);
};

const PDF = {
  name: 'scan.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7\n'),
};

const tourDocuments = async (phone) => {
  await openRow(phone, 'Prescriptions and certificates');
  await check(phone, /Receita da pressão/);
  await button(phone, /Receita da pressão/).click();
  await button(phone, 'Zoom in').waitFor();
  await check(phone, /Clínica fictícia/);
  await press(phone, 'Rename', 'Save');
  await field(phone, 'Title').fill('Another name');
  await phone.keyboard.press('Escape');
  await check(phone, 'Discard what you typed?');
  await button(phone, 'Discard').click();
  await peek(phone, 'Delete', 'It will be removed from this phone');
  await goBack(phone);
  await button(phone, 'Add document').click();
  await pickFile(phone, 'File', PDF);
  await press(phone, 'Save', 'Fill in this field');
  await field(phone, 'Title').fill('Scan');
  await peek(phone, 'Back', 'Discard what you typed?', 'Keep editing');
  await button(phone, 'Save').click();
  await button(phone, /Scan/).click();
  await phone.locator('iframe').waitFor();
  await check(phone, /^Scan$/);
  await goBack(phone);
  await goBack(phone);
};

test('axe passes sign-in, the card, My Health and More', async ({open}) => {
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
  await tourDocuments(phone);
  await visit(phone, 'Who read my record', 'Each time a professional');
  await openRow(phone, 'My record');
  await check(phone, 'Summary');
  await choose(phone, 'Vaccines');
  await check(phone, 'self-reported');
  await press(phone, /^Edit /, 'Details (optional)');
  await peek(phone, 'Delete', 'Cancel');
  await goBack(phone);
  await goBack(phone);

  await openTab(phone, 'More');
  await check(phone, 'Sign out');
  await visit(phone, 'Profile', 'Birth date');
  await openRow(phone, 'News');
  await check(phone, /Como medir a pressão/);
  await press(phone, /Como medir a pressão/, /Como medir a pressão/);
  await goBack(phone);
  await goBack(phone);
  await visit(phone, 'Change password', 'Current password');
  await openRow(phone, 'Recovery e-mail');
  await check(phone, 'Your password in this app');
  await field(phone, 'E-mail').fill('maria@example.com');
  await field(phone, 'Your password in this app').fill(PASSWORD);
  await press(phone, 'Send code', 'We sent a code');
  await goBack(phone);
  await answer(phone, 'Discard');
  await visit(phone, 'Language', 'Same as the phone');
  await openRow(phone, 'My data');
  await check(phone, 'A copy of your data');
  await peek(phone, 'Request account deletion', 'Send request');
  await goBack(phone);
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
  await peek(phone, 'Attach a photo', 'Take a photo');
  await phone.context().setOffline(true);
  await writeInChat(phone, 'Never mind');
  await check(phone, 'not sent');
  await peek(phone, 'Delete', 'Delete this unsent message?', 'Delete message');
  await goBack(phone);
  await peek(phone, 'Join the queue again', 'A video call needs the internet');
  await phone.context().setOffline(false);
  await button(phone, 'Use the chat').click();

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
  await phone.getByRole('switch', {name: 'Mute'}).click();
  await check(phone, 'You are muted');

  // With the nurse's window gone, the call that is rejoined cannot connect.
  await nurse.close();
  await phone.clock.install();
  await phone.reload();
  await check(phone, 'is still on');
  await press(phone, 'Rejoin', 'Connecting…');

  await phone.clock.fastForward(FAIL_AFTER_MS);
  await check(phone, 'The call could not connect');
  await press(phone, 'Hang up', 'Call ended');
});

test('axe passes psychology', async ({open, server}) => {
  const phone = await openPhone(open);
  await expect(shownText(phone, 'Next session')).toHaveCount(0);
  await openRow(phone, 'Psychology');
  await check(phone, 'Confirmed');
  await button(phone, /09:00.*Confirmed/).click();
  await check(phone, 'Add to calendar');
  await goBack(phone);
  await press(phone, 'Book', 'Time, by your phone’s time zone');
  await peek(phone, /CRP/, 'Choose a psychologist', 'Close');
  await choose(phone, 'Tomorrow');
  await choose(phone, '14:00');
  await peek(phone, 'Request this time', 'Session requested', 'Close');
  await button(phone, /14:00/).click();
  await peek(phone, 'Cancel', 'Cancel the session?', 'Keep it');
  await goBack(phone);
  await visit(phone, 'My safety plan', 'Meus netos.');
  await openRow(phone, 'Emergency contact');
  await check(phone, 'Phone, with area code');
  await peek(phone, 'Remove contact', 'Cancel');
  await goBack(phone);
  await visit(phone, 'My sessions', 'Past');

  await visit(phone, 'Consent', 'Version');
  await press(phone, 'Talk now', 'You are next in the queue');
  await press(phone, 'Write in the session chat', 'Write whatever you like');
  await goBack(phone);
  await button(phone, 'Cancel request').click();

  await server.travelTo('2030-03-04T11:55:00Z');
  await phone.reload();
  await openRow(phone, 'Psychology');
  await press(phone, 'Join', 'The microphone works');
  await press(
    phone,
    'Enter the waiting room',
    'Your psychologist will be with you soon',
  );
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
  await press(phone, 'Erase and start again', 'Erase what cannot be opened?');
});
