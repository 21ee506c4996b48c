import {expect, test} from './fixtures.js';
import {openConsoleOnDuty} from './support/calls.js';
import {
  acceptCall,
  button,
  connectMember,
  contactsOf,
  hangUp,
  queueRow,
  reply,
  signInAtConsole,
} from './support/console.js';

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
  const announced = (text) =>
    expect(page.getByRole('status').filter({hasText: text})).toBeAttached();
  await announced('The member has answered');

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
  await announced('The call is over');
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
