import {MINUTE} from '@telehealth/rules/dates';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {
  acceptCall,
  button,
  findMember,
  goOnDuty,
  hangUp,
  messageLog,
  openConsole,
  queueRow,
  reply,
  sessionRequest,
  signSummary,
} from './support/console.js';

// A Monday, 08:00 in São Paulo.
test.use({serverOptions: {now: '2030-03-04T11:00:00Z'}});

const sessionsOf = async (member) => (await member.get('/api/sessions')).items;

test('a psychologist answers requests and changes hours without losing a booking', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'psychologist');
  const helena = await server.as('psychologist');
  const antonio = await server.as('member3');
  await page.getByRole('link', {name: 'Agenda 1'}).click();
  await antonio.post('/api/sessions', {
    startsAt: '2030-03-05T17:00:00Z',
    psychologistId: helena.id,
    weekly: true,
  });
  await expect(sessionRequest(page, antonio.name)).toContainText('every week');
  await button(sessionRequest(page, antonio.name), 'Confirm').click();
  const tuesday = page.getByRole('region', {name: /Tue.* 5 Mar/});
  await expect(tuesday.getByRole('link')).toContainText('Confirmed');

  await button(sessionRequest(page, 'Beatriz'), 'Decline').click();
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Decline').click();
  await expect(dialog).toContainText('Give the member a reason');
  await dialog.getByLabel('Reason').fill('Estarei em um congresso');
  await button(dialog, 'Decline').click();
  await expect(page.getByText('Requests to confirm')).toBeHidden();
  expect(await sessionsOf(await server.as('member4'))).toMatchObject([
    {state: 'cancelled', cancelNote: 'Estarei em um congresso'},
  ]);

  await button(page, 'Availability').click();
  const wednesday = dialog.getByRole('group', {name: 'Wednesday'});
  await wednesday.getByLabel('To', {exact: true}).first().fill('1500');
  await dialog.getByLabel('Gap between sessions').selectOption('15 min');
  await dialog.getByLabel('First day').fill('05032030');
  await button(dialog, 'Save').click();
  await expect(
    dialog.getByText('Two periods on one day overlap'),
  ).toBeInViewport();
  await button(wednesday, 'Remove this period').last().click();
  await button(dialog, 'Save').click();
  await expect(tuesday).toContainText('Day off');
  await expect(
    page.getByRole('status', {name: /outside your hours/}),
  ).toContainText(antonio.name);
  await expect(tuesday.getByRole('link')).toContainText('Confirmed');
  await expectAccessible(page, 'bookings outside the hours', 'main');
  const {weekly, ...schedule} = await helena.get('/api/me/schedule');
  expect(schedule).toMatchObject({gapMinutes: 15, daysOff: ['2030-03-05']});
  expect(weekly.filter(({weekday}) => weekday === 3)).toEqual([
    {weekday: 3, from: '09:00', to: '15:00'},
  ]);
});

test('a booked session drops, is rejoined, and ends with its summary', async ({
  open,
  server,
}) => {
  await server.advance(55 * MINUTE);
  const page = await openConsole({open, server}, 'psychologist');
  const maria = await server.as('member');
  const socket = await maria.connect();
  const session = (await sessionsOf(maria)).find(
    ({state}) => state === 'confirmed',
  );
  const joinAsMaria = async () => {
    const {call} = await maria.post(`/api/sessions/${session.id}/join`);
    await socket.next(
      'call.changed',
      ({id, state}) => id === call.id && state === 'ringing',
    );
    return maria.post(`/api/calls/${call.id}/join`);
  };

  await queueRow(page, 'Next sessions', maria.name).click();
  await button(page, 'Enter the room').click();
  await reply(page, 'Já estou na sala');
  await socket.next('message.new');
  const [call] = await Promise.all([
    joinAsMaria(),
    button(page, 'Accept call').click(),
  ]);
  await expect(page.getByLabel('Your camera')).toBeVisible();
  const emergency = page.getByRole('region', {name: 'Emergency contact'});
  await button(emergency, 'Edit').click();
  await emergency.getByLabel('Name').fill('Outra pessoa');
  await button(emergency, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(button(emergency, 'Edit')).toBeFocused();
  await page.keyboard.press('Enter');
  await emergency.getByLabel('Phone').fill('(11) 98888-0000');
  await button(emergency, 'Save').click();
  await expect(emergency).toContainText(/Lúcia Souza.*98888/);
  await page.getByLabel('Private notes').fill('Dormindo melhor');
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await page.getByRole('tab', {name: 'Earlier'}).click();
  await expect(page.getByRole('tabpanel', {name: 'Earlier'})).toContainText(
    'dificuldade para dormir',
  );

  await maria.post(`/api/calls/${call.id}/hang-up`);
  await expect(button(page, 'Sign summary')).toBeVisible();
  await Promise.all([joinAsMaria(), acceptCall(page, maria.name)]);
  await hangUp(page);
  await button(page, 'Sign summary').waitFor();
  await page.reload();
  await expect(page.getByLabel('Private notes')).toHaveValue('Dormindo melhor');
  await page.getByLabel('Safety note').fill('Evitar sedativos');
  await signSummary(page, 'Falamos do luto');
  expect(
    (await sessionsOf(maria)).find(({id}) => id === session.id).state,
  ).toBe('done');
  await expect(page.getByRole('switch', {name: 'On duty'})).not.toBeChecked();

  const nurse = await openConsole({open, server}, 'nurse');
  await findMember(nurse, 'maria', maria.name);
  await expect(nurse.getByRole('article').first()).toContainText(
    /Confidential.*Evitar sedativos/,
  );
  await expect(nurse.getByText('Falamos do luto')).toHaveCount(0);
});

test('on "Talk now" the psychologist records a guardian’s consent, writes the safety plan and books the next session', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'psychologist');
  await goOnDuty(page);
  const luiza = await server.as('member2');
  await server.context.db
    .updateTable('members')
    .set({birthDate: '2015-08-23'})
    .where('id', '=', luiza.id)
    .execute();
  const socket = await luiza.connect();
  const call = await luiza.post('/api/calls', {kind: 'psychology'});
  await socket.say(call.threadId, 'Não estou bem');
  await queueRow(page, 'Waiting for chat', luiza.name).click();
  await expect(page.getByText('This chat is confidential')).toBeVisible();
  await acceptCall(page, luiza.name);
  await expect(messageLog(page)).toContainText('Não estou bem');
  await luiza.post(`/api/calls/${call.id}/join`);

  await button(page, 'Record consent').click();
  await button(page, 'The guardian agreed').click();
  const guardian = page.getByLabel('Guardian’s name');
  await expect(guardian).toHaveAttribute('aria-invalid', 'true');
  await guardian.fill('Rosa Prado');
  await guardian.press('Enter');
  await expect(page.getByText('by guardian Rosa Prado')).toBeVisible();
  await page.getByRole('tab', {name: 'Safety plan'}).click();
  await page
    .getByRole('tabpanel', {name: 'Safety plan'})
    .getByRole('textbox')
    .first()
    .fill('Insônia');
  const reminder = page.getByText('only once you save');
  await expect(reminder).toBeVisible();
  await button(page, 'Save safety plan').click();
  await expect(reminder).toBeHidden();
  await expect(page.getByText('Safety plan saved')).toBeVisible();
  expect(await luiza.get(`/api/members/${luiza.id}/psychology`)).toMatchObject({
    consentRequired: false,
    safetyPlan: {warningSigns: 'Insônia'},
  });

  await button(page, 'Book the next session').click();
  await page
    .getByRole('dialog')
    .getByLabel('Time', {exact: true})
    .selectOption('10:00–10:50');
  await button(page.getByRole('dialog'), 'Book').click();
  await expect(page.getByText(/^Booked:/)).toBeVisible();
  await hangUp(page);
  await signSummary(page, 'Crise de ansiedade');
  expect(await sessionsOf(luiza)).toMatchObject([
    {state: 'done'},
    {state: 'confirmed', startsAt: '2030-03-11T13:00:00.000Z'},
  ]);
});
