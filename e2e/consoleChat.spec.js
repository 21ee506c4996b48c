import {MINUTE} from '@telehealth/rules/dates';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {openConsoleOnDuty} from './support/calls.js';
import {
  button,
  closeChat,
  connectMember,
  contactsOf,
  messageBox,
  messageLog,
  openConsole,
  photoFile,
  queueRow,
  reply,
  signSummary,
  takeChat,
} from './support/console.js';

test('a nurse keeps several chats apart, through a reload and an outage', async ({
  open,
  server,
}) => {
  const page = await openConsoleOnDuty({open, server}, 'nurse');
  const maria = await connectMember(server, 'member');
  const beatriz = await connectMember(server, 'member4');
  await maria.say('<b>Estou tonta</b>');
  await expect(page).toHaveTitle('(3) Queue · Telehealth Guidance');
  await expect(page.getByText('A chat is waiting')).toBeAttached();

  await page.keyboard.press('Alt+Enter');
  await expect(page.getByLabel(`Message to ${beatriz.name}`)).toBeFocused();
  await page.keyboard.type('Beba bastante');
  await beatriz.socket.next('typing');
  await takeChat(page, maria.name);
  await expect(messageLog(page)).toContainText('<b>Estou tonta</b>');
  await expect(messageBox(page)).toHaveValue('');
  await expect(page.getByRole('complementary')).toContainText('529.982.247-25');
  await expect(page.getByRole('complementary')).toContainText(
    'Pressão de 150/90',
  );
  await beatriz.say('Ainda dói');
  await expect(queueRow(page, 'My chats', beatriz.name)).toHaveAccessibleName(
    /draft 1 unread/,
  );

  await page.locator('input[type=file]').setInputFiles(await photoFile());
  await queueRow(page, 'My chats', beatriz.name).click();
  await expect(button(page, 'Remove the photo')).toBeHidden();
  await queueRow(page, 'My chats', maria.name).click();
  await page.getByRole('button', {name: 'Send', exact: true}).click();
  await maria.socket.next('message.new', ({imageUrl}) => imageUrl);

  await page.reload();
  await expect(
    messageLog(page).getByRole('img', {name: 'Photo'}),
  ).toHaveJSProperty('naturalWidth', 90);
  await page.keyboard.press('Alt+ArrowUp');
  await expect(messageBox(page)).toHaveValue('Beba bastante');

  await server.restart(async () => {
    await expect(
      page.getByText('Network unavailable. Reconnecting…'),
    ).toBeVisible();
    await reply(page, 'Beba bastante água');
    await expect(messageLog(page)).toContainText('not sent');
  });
  await expect(messageLog(page)).not.toContainText('not sent');
  await expect(messageLog(page).getByText('Beba bastante água')).toHaveCount(1);

  await button(page, 'Close chat').click();
  await button(page, 'Sign and close').click();
  await expect(page.getByText('Write the summary first')).toBeVisible();
  await page.getByLabel('Summary').fill('Dor de garganta sem febre');
  await page.getByLabel('Guidance given').fill('Hidratação');
  // A slow signature must not close the chat that was opened meanwhile.
  const signing = Promise.withResolvers();
  await page.route('**/close', (route) =>
    signing.promise.then(() => route.continue()),
  );
  await page.keyboard.press('Control+Enter');
  await queueRow(page, 'My chats', maria.name).click();
  signing.resolve();
  await page.getByText('Signed and added to the record').waitFor();
  expect((await contactsOf(beatriz))[0]).toMatchObject({
    channel: 'chat',
    summary: 'Dor de garganta sem febre',
    guidance: 'Hidratação',
  });

  await messageBox(page).fill('Rascunho sigiloso');
  await button(page, 'Ana Ribeiro').click();
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    'drafts and unsent messages will be erased',
  );
  // The screen clears even if the server never answers.
  await page.route('**/sign-out', () => {});
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveTitle('Sign in · Telehealth Guidance');
  expect(
    await page.evaluate(() => JSON.stringify([sessionStorage, localStorage])),
  ).not.toContain('sigiloso');
});

test('a chat is handed over and comes back from a colleague who drops, and a missed call is returned by phone', async ({
  open,
  server,
}) => {
  const nurse = await openConsoleOnDuty({open, server}, 'nurse');
  const doctor = await openConsoleOnDuty({open, server}, 'doctor');
  await takeChat(nurse, 'Beatriz Araújo Campos');
  await expect(queueRow(doctor, 'Waiting for chat', 'Beatriz')).toBeHidden();
  await button(nurse, 'Hand over').click();
  await nurse.getByRole('menuitem', {name: 'Paulo Menezes'}).click();
  await queueRow(doctor, 'My chats', 'Beatriz').click();
  await expect(messageLog(doctor)).toContainText('dor de garganta');

  await doctor.context().setOffline(true);
  await reply(doctor, 'Tem febre agora?');
  await expect(queueRow(doctor, 'My chats', 'Beatriz')).toContainText(
    'not sent',
  );
  await expect(async () => {
    await server.advance(MINUTE);
    await expect(queueRow(nurse, 'Waiting for chat', 'Beatriz')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
  await takeChat(nurse, 'Beatriz Araújo Campos');
  await doctor.context().setOffline(false);
  await expect(doctor.getByRole('alert', {name: /was not sent/})).toContainText(
    'Tem febre agora?',
  );
  await expectAccessible(doctor, 'undelivered reply', '.pane-list');
  await closeChat(nurse, 'Orientada');

  await queueRow(nurse, 'To call back', 'Antônio').click();
  await signSummary(nurse, 'Retornei a ligação');
  await expect(doctor.getByText('No one is waiting.')).toBeVisible();
  expect((await contactsOf(await server.as('member3')))[0]).toMatchObject({
    channel: 'phone',
    summary: 'Retornei a ligação',
  });
});

test('a long chat shows its earlier messages, and a stale Queue says so', async ({
  open,
  server,
}) => {
  const beatriz = await connectMember(server, 'member4');
  for (let number = 1; number <= 55; number++) {
    await beatriz.say(`Mensagem ${number}`);
  }
  const page = await openConsole({open, server}, 'nurse');
  await takeChat(page, beatriz.name);
  await expect(page.getByText('Mensagem 55')).toBeInViewport();
  await expect(messageLog(page)).not.toContainText('dor de garganta');
  await button(page, 'Show earlier messages').press('Enter');
  await expect(messageLog(page)).toContainText('dor de garganta');
  await expect(page.getByText('Mensagem 6', {exact: true})).toBeInViewport();
  await expect(messageLog(page)).toBeFocused();

  // A Queue that cannot be refreshed says so, though the socket is open.
  await page.route('**/api/queue', (route) => route.abort());
  await beatriz.say('Mais uma');
  await expect(page.getByRole('alert')).toContainText('Network unavailable');
});
