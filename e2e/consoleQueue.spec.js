import {MINUTE} from '@telehealth/rules/dates';
import {expect, test} from './fixtures.js';
import {openConsoleOnDuty} from './support/calls.js';
import {
  acceptCall,
  button,
  closeChat,
  hangUp,
  messageBox,
  messageLog,
  queueRow,
  reply,
  photoFile,
  openConsole,
  signInAtConsole,
  signSummary,
  takeChat,
} from './support/console.js';

const connectMember = async (server, key) => {
  const member = await server.as(key);
  const socket = await member.connect();
  return {
    ...member,
    socket,
    say: (text) => socket.say(member.careThreadId, text),
  };
};

const contactsOf = async (member) =>
  (await member.get(`/api/members/${member.id}/record`)).contacts;

test('a nurse keeps several chats apart, through a reload and an outage', async ({
  open,
  server,
}) => {
  const page = await openConsoleOnDuty({open, server}, 'nurse');
  const maria = await connectMember(server, 'member');
  const beatriz = await connectMember(server, 'member4');
  await maria.say('<b>Estou tonta</b>');
  await expect(page).toHaveTitle('(3) Telehealth Guidance');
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
  await signSummary(page, 'Dor de garganta sem febre', 'Hidratação');
  expect((await contactsOf(beatriz))[0]).toMatchObject({
    channel: 'chat',
    summary: 'Dor de garganta sem febre',
    guidance: 'Hidratação',
  });

  await queueRow(page, 'My chats', maria.name).click();
  await messageBox(page).fill('Rascunho sigiloso');
  await button(page, 'Ana Ribeiro').click();
  await page.getByRole('menuitem', {name: 'Sign out'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    'drafts and unsent messages will be erased',
  );
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();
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
  await closeChat(nurse, 'Orientada');

  await queueRow(nurse, 'To call back', 'Antônio').click();
  await signSummary(nurse, 'Retornei a ligação');
  await expect(doctor.getByText('No one is waiting.')).toBeVisible();
  expect((await contactsOf(await server.as('member3')))[0]).toMatchObject({
    channel: 'phone',
    summary: 'Retornei a ligação',
  });
});

test('a call outlasts a change of page and the lock, and ends in a summary', async ({
  open,
  server,
}) => {
  const page = await openConsoleOnDuty({open, server}, 'nurse');
  const luiza = await connectMember(server, 'member2');
  const call = await luiza.post('/api/calls', {kind: 'care'});
  await acceptCall(page, luiza.name);
  await expect(page.getByText('Ringing…')).toBeVisible();
  await luiza.post(`/api/calls/${call.id}/join`);
  const {signal: first} = await luiza.socket.next('call.signal');

  await button(page, 'Confirm photo ID').click();
  await button(page, 'The document matches').click();
  await expect(page.getByText('Photo ID confirmed')).toBeVisible();
  await page.getByRole('textbox', {name: 'Summary'}).fill('Febre há dois dias');

  await page.getByRole('link', {name: 'Member record'}).click();
  await button(page, 'Ana Ribeiro').click();
  await page.getByRole('menuitem', {name: 'Lock the screen'}).click();
  await expect(page.getByText(luiza.name).filter({visible: true})).toHaveCount(
    0,
  );
  await page.getByLabel('Password').fill('demo-password');
  await button(page, 'Unlock').click();
  await button(page, 'Mute').click();
  const {signal: later} = await luiza.socket.next(
    'call.signal',
    ({signal}) => signal.muted,
  );
  expect(later.run).toBe(first.run);

  await page.getByRole('link', {name: 'Back to the call'}).click();
  await (await server.as('member')).post('/api/calls', {kind: 'care'});
  await hangUp(page);
  await expect(button(page, 'Sign summary')).toBeVisible();
  await queueRow(page, 'Waiting for video', 'Maria').click();
  await expect(button(page, 'Accept call')).toBeDisabled();
  await queueRow(page, 'Summaries to write', luiza.name).click();
  await expect(page.getByRole('textbox', {name: 'Summary'})).toHaveValue(
    'Febre há dois dias',
  );
  await page.keyboard.press('Control+Enter');
  await expect(button(page, 'Sign summary')).toBeHidden();
  expect((await contactsOf(luiza))[0]).toMatchObject({
    channel: 'video',
    summary: 'Febre há dois dias',
  });
});

test('idleness locks the views, while duty and the sound carry on', async ({
  open,
  server,
}) => {
  const before = async (page) => {
    await page.clock.install();
    await page.addInitScript(() => {
      const {start} = OscillatorNode.prototype;
      window.notesPlayed = 0;
      OscillatorNode.prototype.start = function (when) {
        window.notesPlayed += 1;
        start.call(this, when);
      };
    });
  };
  const page = await openConsoleOnDuty({open, server}, 'nurse', {before});
  await page.getByRole('link', {name: 'Beatriz'}).click();
  await page.getByRole('link', {name: 'Open record'}).click();
  await button(page, 'Revoke login').click();
  await page.clock.fastForward(15 * MINUTE);
  await expect(page.getByText('Screen locked')).toBeVisible();
  await expect(page.getByText('Beatriz').filter({visible: true})).toHaveCount(
    0,
  );

  await page.reload();
  await page.getByLabel('Password').click();
  await page.getByLabel('Password').fill('not-the-password');
  await button(page, 'Unlock').click();
  await expect(page.getByText('The password is wrong')).toBeVisible();
  const maria = await server.as('member');
  await maria.post('/api/calls', {kind: 'care'});
  await expect
    .poll(() => page.evaluate(() => window.notesPlayed))
    .toBeGreaterThan(0);
  expect(await maria.get('/api/availability')).toMatchObject({care: true});

  await page.getByLabel('Password').fill('demo-password');
  await button(page, 'Unlock').click();
  await expect(page.getByRole('heading', {name: 'Beatriz'})).toBeVisible();
});

test('a long chat shows its earlier messages on request', async ({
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
});

test('a nurse in a call writes first, and a window that loses the call lets go of its devices', async ({
  open,
  server,
}) => {
  const recordDevices = () => {
    const {mediaDevices} = navigator;
    const ask = mediaDevices.getUserMedia.bind(mediaDevices);
    window.tracks = [];
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await ask(constraints);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  };
  const devicesInUse = (page) =>
    expect.poll(() =>
      page.evaluate(
        () =>
          window.tracks.filter(({readyState}) => readyState === 'live').length,
      ),
    );
  const first = await openConsoleOnDuty({open, server}, 'nurse', {
    before: (page) => page.context().addInitScript(recordDevices),
  });
  const luiza = await connectMember(server, 'member2');
  const call = await luiza.post('/api/calls', {kind: 'care'});
  await acceptCall(first, luiza.name);
  await first.getByText('Ringing…').waitFor();
  await luiza.post(`/api/calls/${call.id}/join`);
  await button(first, 'Write to the member').click();
  await reply(first, 'Consegue me ouvir?');
  await luiza.socket.next('message.new');
  await devicesInUse(first).toBe(2);
  const firstRun = (await luiza.socket.next('call.signal')).signal.run;

  const second = await first.context().newPage();
  await signInAtConsole(second, server.url, 'nurse');
  await second.getByRole('link', {name: 'Back to the call'}).click();
  await button(second, 'Continue in this tab').click();
  await devicesInUse(second).toBe(2);
  await devicesInUse(first).toBe(0);
  await expect(button(first, 'Continue in this tab')).toBeVisible();

  // From another computer, a takeover shows only in whom the member signals to.
  const {
    signal: {run},
  } = await luiza.socket.next(
    'call.signal',
    ({signal}) => signal.run !== firstRun,
  );
  for (const to of [run, crypto.randomUUID()]) {
    await luiza.socket.ask('call.signal', {
      callId: call.id,
      signal: {type: 'status', run: luiza.id, to, count: 1},
    });
  }
  await devicesInUse(second).toBe(0);
});
