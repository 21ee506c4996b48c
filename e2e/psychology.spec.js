import {MINUTE} from '@telehealth/rules/dates';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {
  MARIA,
  expectMovingPictures,
  openConsoleOnDuty,
  writeInChat,
} from './support/calls.js';
import {
  acceptCall,
  hangUp,
  messageLog,
  openConsole,
  reply,
  sessionRequest,
  signSummary,
} from './support/console.js';
import {
  button,
  goBack,
  openPhone,
  openRow,
  shownText,
} from './support/phone.js';

// A Monday, 08:00 in São Paulo, and years from the browser's own clock.
test.use({serverOptions: {now: '2030-03-04T11:00:00Z'}});

test('a confirmed session one hour away cannot be cancelled @check-12', async ({
  open,
}) => {
  const phone = await openPhone(open);
  await openRow(phone, 'Psychology');
  await expect(button(phone, /Today, 09:00.*Confirmed/)).toBeVisible();
  await expect(button(phone, 'Cancel')).toBeDisabled();
  await expect(shownText(phone, 'up to 2 hours before')).toBeVisible();
});

test('a session is booked in Manaus time, joined, held and summarised', async ({
  open,
  server,
}) => {
  const phone = await openPhone(open, {
    login: 'member3@example.com',
    timezoneId: 'America/Manaus',
  });
  const name = 'Antônio Gonçalves Neto';
  await openRow(phone, 'Psychology');
  await button(phone, 'Book a session').click();
  await openRow(phone, 'First available');
  await phone.getByRole('radio', {name: 'Helena Duarte'}).click();
  await phone.getByRole('radio', {name: 'Tomorrow'}).click();
  await phone.getByRole('radio', {name: '13:00'}).click();
  await button(phone, 'Request this time').click();
  await button(phone, 'Close').click();
  await expect(button(phone, /Tomorrow, 13:00.*Requested/)).toBeVisible();

  const desk = await openConsole({open, server}, 'psychologist');
  await desk.getByRole('link', {name: /^Agenda/}).click();
  await button(sessionRequest(desk, name), 'Confirm').click();
  await expect(button(phone, /Tomorrow, 13:00.*Confirmed/)).toBeVisible();
  await expect(button(phone, 'Join')).toBeDisabled();

  // A day passes. The app learns the new time when it reconnects.
  await server.restart(() =>
    server.clock.set(+new Date('2030-03-05T17:00:00Z') - 5 * MINUTE),
  );
  await button(phone, 'Join').click();
  await button(phone, 'I agree').waitFor();
  await expectAccessible(phone, 'Consent');
  await button(phone, 'I agree').click();
  await expect(shownText(phone, 'The microphone works')).toBeVisible();
  await button(phone, 'Enter the waiting room').click();
  await expect(shownText(phone, 'will be with you soon')).toBeVisible();

  const later = await openConsole({open, server}, 'psychologist');
  await acceptCall(later, name);
  await expectMovingPictures(phone, later);
  await reply(later, 'Can you hear me well?');
  await button(phone, 'Chat, 1 unread').click();
  await writeInChat(phone, 'Loud and clear');
  await expect(messageLog(later)).toContainText('Loud and clear');
  await goBack(phone);
  await expectMovingPictures(phone);

  await hangUp(later);
  await signSummary(later, 'We talked about sleep.');
  await button(phone, 'Open My record').click();
  await expect(shownText(phone, 'We talked about sleep.')).toBeVisible();
});

test('"Talk now" reaches a psychologist in two taps', async ({
  open,
  server,
}) => {
  const phone = await openPhone(open);
  await openRow(phone, 'Psychology');
  await expect(shownText(phone, 'No psychologist is on duty')).toBeVisible();
  const desk = await openConsoleOnDuty({open, server}, 'psychologist2');
  await expect(shownText(phone, 'A psychologist is on duty now')).toBeVisible();
  await button(phone, 'Talk now').click();
  await expect(shownText(phone, 'You are next in the queue')).toBeVisible();
  await expect(button(phone, 'CVV 188')).toBeInViewport();
  await expect(button(phone, 'Nurse chat')).toBeInViewport();

  await button(phone, 'Write in the session chat').click();
  await writeInChat(phone, 'I cannot sleep');
  await acceptCall(desk, MARIA);
  await expect(messageLog(desk)).toContainText('I cannot sleep');
  await button(phone, 'Answer').click();
  await expectMovingPictures(phone, desk);

  await button(phone, 'Hang up').click();
  await signSummary(desk, 'A bad night. Agreed to book a session.');
  await button(phone, 'Done').click();
  await openRow(phone, 'My sessions');
  await phone.getByRole('radio', {name: 'Past'}).click();
  await expect(button(phone, /Marcos Vieira.*Done/)).toBeVisible();

  await test.step('the safety plan opens from a cold start, offline', async () => {
    await phone.route('**/api/**', (route) => route.abort());
    await phone.reload();
    await openRow(phone, 'Psychology');
    await openRow(phone, 'My safety plan');
    await expect(shownText(phone, 'Meus netos.')).toBeVisible();
  });
});
