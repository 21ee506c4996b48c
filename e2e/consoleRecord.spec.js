import {expect, test} from './fixtures.js';
import {
  button,
  findMember,
  openConsole,
  signSummary,
} from './support/console.js';

test('a nurse finds a caller, logs the call and writes in the record', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'nurse');
  const maria = await server.as('member');
  await findMember(page, '529.982.247-25', maria.name);
  await button(page, 'Log a phone call').click();
  await page
    .getByRole('textbox', {name: 'Summary'})
    .fill('Dúvida sobre a dose');
  server.faults.failing = true;
  await page.reload();
  await expect(page.getByText('Network unavailable')).toBeVisible();
  server.faults.failing = false;
  await expect(page.getByRole('textbox', {name: 'Summary'})).toHaveValue(
    'Dúvida sobre a dose',
  );
  await signSummary(page, 'Dúvida sobre a dose da manhã');
  await expect(button(page, 'Log a phone call')).toBeFocused();
  const contact = page.getByRole('article').filter({hasText: 'dose da manhã'});
  await button(contact, 'Add an addendum').click();
  await contact.getByLabel('Addendum').fill('Era a dose da noite');
  await button(contact, 'Sign addendum').click();
  await expect(contact).toContainText('Addendum: Era a dose da noite');

  await page.getByRole('tab', {name: 'Vaccines'}).click();
  await expect(
    button(
      page.getByRole('article').filter({hasText: 'self-reported'}),
      'Edit',
    ),
  ).toHaveCount(0);
  await button(page, 'Add a vaccine').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Name').fill('Febre amarela');
  await dialog.getByLabel('Date').fill('31022020');
  await page.evaluate(() => history.back());
  await button(page, 'Go back').click();
  await expect(dialog.getByLabel('Date')).toBeFocused();
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('Enter a real date');
  await dialog.getByLabel('Date').fill('28022020');
  await button(dialog, 'Save').click();
  await expect(page.getByRole('article').last()).toContainText(
    '28Feb2020Febre amarela',
  );

  const entry = page.getByRole('article').filter({hasText: 'Febre amarela'});
  await button(entry, 'Edit').click();
  await expect(dialog.getByLabel('Date')).toHaveValue('28/02/2020');
  await dialog.getByLabel('Detail').fill('Dose única');
  await button(dialog, 'Save').click();
  await expect(entry).toContainText('Dose única');
  await button(entry, 'Withdraw').click();
  await button(dialog, 'Withdraw').click();
  await expect(entry).toBeHidden();

  await page.getByRole('tab', {name: 'Documents'}).click();
  await button(page, 'View: Receita da pressão').click();
  await expect(dialog.getByAltText('Receita')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await page.keyboard.press('Escape');
  const reads = await maria.get(`/api/members/${maria.id}/record-reads`);
  expect(reads.items[0]).toMatchObject({
    subject: 'documents',
    reader: {name: 'Ana Ribeiro'},
  });

  await button(page, 'Revoke login').click();
  server.faults.failing = true;
  await button(dialog, 'Revoke login').press('Enter');
  await expect(dialog).toContainText('Network unavailable');
  server.faults.failing = false;
  await expect(button(dialog, 'Revoke login')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('No login')).toBeVisible();
  await expect(maria.get('/api/me')).rejects.toMatchObject({
    code: 'not_signed_in',
  });
});
