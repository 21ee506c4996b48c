import {expect, test} from './fixtures.js';
import {
  MARIA,
  acceptDisclaimer,
  openConsoleOnDuty,
  writeInChat,
} from './support/calls.js';
import {
  messageBox,
  messageLog,
  reply,
  replyWithPhoto,
  takeChat,
} from './support/console.js';
import {
  button,
  field,
  goBack,
  openPhone,
  photoOf,
  pickFile,
  shownText,
} from './support/phone.js';

const expectPhoto = (place, width) =>
  expect
    .poll(() =>
      place
        .locator('img')
        .evaluateAll((images) => images.map((image) => image.naturalWidth)),
    )
    .toContain(width);

const attach = async (phone, photo) => {
  await button(phone, 'Attach a photo').click();
  await pickFile(phone, 'Choose from photos', photo);
  await shownText(phone, 'Photo ready to send').waitFor();
};

const openChat = async (phone) => {
  await button(phone, 'Chat').click();
  await acceptDisclaimer(phone);
};

test('a chat carries text and photos both ways, and loses nothing offline', async ({
  open,
  server,
}) => {
  const nurse = await openConsoleOnDuty({open, server}, 'nurse');
  const phone = await openPhone(open);
  const bubbles = phone.getByTestId('message');
  await openChat(phone);
  await writeInChat(phone, 'I have a <b>rash</b> on my arm');
  await expect(shownText(phone, 'Waiting for a professional')).toBeVisible();

  await takeChat(nurse, MARIA);
  await expect(messageLog(nurse)).toContainText('a <b>rash</b> on my arm');
  await expect(phone.getByRole('heading', {name: 'Ana Ribeiro'})).toBeVisible();
  await messageBox(nurse).pressSequentially('Do');
  await expect(shownText(phone, 'Ana is typing…')).toBeVisible();
  await replyWithPhoto(nurse, await photoOf(301));
  await expectPhoto(bubbles, 301);

  await test.step('a reply elsewhere in the app counts as unread', async () => {
    await goBack(phone);
    await reply(nurse, 'Does it look like that?');
    await button(phone, 'Chat, 1 unread').click();
    await expect(shownText(phone, 'Does it look like that?')).toBeVisible();
  });

  await test.step('with no network a message waits, then goes', async () => {
    await phone.context().setOffline(true);
    await expect(shownText(phone, 'Network unavailable')).toBeVisible();
    await writeInChat(phone, 'It itches');
    await expect(shownText(phone, 'not sent')).toBeVisible();
    await button(phone, 'Retry').click();
    await reply(nurse, 'Are you still there?');
    await phone.context().setOffline(false);
    await expect(messageLog(nurse).getByText('It itches')).toHaveCount(1);
    await expect(shownText(phone, 'Are you still there?')).toBeVisible();
  });

  await test.step('unsent messages and the draft survive a reload', async () => {
    let reachable = false;
    await phone.routeWebSocket(/socket/, (link) =>
      reachable ? link.connectToServer() : link.close(),
    );
    await phone.route('**/api/**', (route) =>
      reachable ? route.continue() : route.abort(),
    );
    await phone.reload();
    await openChat(phone);
    await attach(phone, await photoOf(302));
    await writeInChat(phone, 'First, the photo');
    await writeInChat(phone, 'Second, the words');
    await field(phone, 'Message').fill('Half a thought');
    await expect(shownText(phone, 'not sent')).toHaveCount(2);

    await phone.reload();
    await openChat(phone);
    await expect(shownText(phone, 'not sent')).toHaveCount(2);
    await expect(shownText(phone, 'It itches')).toHaveCount(1);
    await expect(field(phone, 'Message')).toHaveValue('Half a thought');
    reachable = true;
    await expect(messageLog(nurse)).toContainText(/First, the.*Second, the/s);
    await expect(shownText(phone, 'not sent')).toHaveCount(0);
    await expect(shownText(phone, 'Second, the words')).toHaveCount(1);
    await expectPhoto(messageLog(nurse), 302);
  });
});

test('a suspended member who taps Chat is told why @check-11', async ({
  open,
}) => {
  const phone = await openPhone(open, {login: '123.456.789-09'});
  await button(phone, 'Chat').click();
  await expect(phone.getByRole('dialog')).toContainText('Membership inactive');
  await expect(field(phone, 'Message')).toHaveCount(0);
});
