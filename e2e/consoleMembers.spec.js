import {readFile} from 'node:fs/promises';
import {expect, test} from './fixtures.js';
import {openConsole} from './support/console.js';
import {check, use} from './support/consoleTour.js';
import {chooseImportFile} from './support/imports.js';

const button = (page, name) => page.getByRole('button', {name, exact: true});
const rowOf = (page, name) => page.getByRole('row', {name});

test('an administrator adds, finds, suspends and deletes members', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'admin');
  await button(page, 'Add member').click();
  const field = (name) => page.getByRole('dialog').getByRole('textbox', {name});
  for (const [label, text] of Object.entries({
    Name: 'Zuleica Xavier',
    CPF: '52998224725',
    'Birth date': '04031956',
    Plan: 'Família',
    'Card number': '7000 42',
    'Valid until': '31122040',
  })) {
    await field(label).fill(text);
  }
  await button(page, 'Save').click();
  await expect(field('CPF')).toHaveAccessibleDescription(
    'Another member has this CPF',
  );
  await field('CPF').fill('01234567890');
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Zuleica Xavier')).toContainText('012.345.678-90');

  const member = await server.as('member2');
  await page.getByRole('searchbox').fill('conceicao');
  await expect(rowOf(page, 'Zuleica Xavier')).toBeHidden();
  await button(page, `Edit ${member.name}`).click();
  await expect(field('Birth date')).not.toBeEditable();
  await field('Plan').fill('Sênior');
  await button(page, 'Save').click();
  await button(page, `Change the status of ${member.name}`).click();
  await page.getByRole('menuitem', {name: 'Suspend'}).click();
  await button(page, 'Suspend').click();
  await expect(rowOf(page, member.name)).toContainText('Suspended');
  expect(await member.get('/api/card')).toMatchObject({
    planName: 'Sênior',
    status: 'suspended',
  });

  await page.getByRole('tab', {name: 'Deletion requests'}).click();
  await member.post('/api/me/deletion-request');
  await rowOf(page, member.name)
    .getByRole('button', {name: 'Delete account'})
    .click();
  await expect(
    page.getByText('Phone the member before deleting'),
  ).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Account deleted')).toBeVisible();
  await page.getByRole('tab', {name: 'All members'}).click();
  await expect(rowOf(page, member.name)).toContainText('Deleted');

  // Taking the last row off the last page goes back a page.
  const admin = await server.as('admin');
  const {items} = await admin.get('/api/admin/medicines', {limit: 26});
  for (const {id} of items) {
    await admin.patch(`/api/admin/medicines/${id}`, {active: false});
  }
  await page.getByRole('link', {name: /^Catalogue/}).click();
  await page.getByRole('table', {name: 'Medicines'}).waitFor();
  await page.getByLabel('Show').selectOption('Inactive');
  await page.getByText('26 results').waitFor();
  await button(page, 'Page 2').click();
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('button', {name: /^Activate/}).click();
  await expect(page.getByRole('row')).toHaveCount(26);
});

test('a spreadsheet of members is mapped, previewed, imported and exported', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'admin');
  const file = [
    'Movimentação de janeiro;;;;;;',
    'Documento;Nome;Data de nascimento;Plano;Carteirinha;Validade;Situação',
    '1234567890;Inês Simões;20518;Família;700042;31/12/2040;Ativa',
    '111.444.777-35;;;;;;Cancelado',
    '012.345.678-90;Inês Outra;04/03/1956;Família;700043;31/12/2040;Ativa',
  ].join('\r\n');
  await chooseImportFile(page, Buffer.from(file, 'latin1'));

  await expect(page.getByText('No column was found for: CPF')).toBeVisible();
  await page.getByRole('combobox', {name: 'CPF'}).selectOption('Documento');
  await expect(rowOf(page, 'Duplicate of row 3')).toContainText(
    '5Documento012.345.678-90',
  );
  await page.getByRole('tab', {name: 'Changed'}).click();
  await expect(page.getByText('Status: Active → Ended')).toBeVisible();
  await expect(button(page, 'Import 2 rows')).toBeDisabled();
  await use(page.getByLabel('Skip the row with an error'), 'Space');
  await check(page, 'import preview');
  await use(button(page, 'Import 2 rows'));
  await expect(button(page, 'Done')).toBeFocused();
  await check(page, 'import done');
  await page.keyboard.press('Enter');
  await expect(rowOf(page, 'Inês Simões')).toContainText('04/03/1956');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  await chooseImportFile(page, await readFile(await download.path()));
  await expect(page.getByText('This file changes nothing.')).toBeVisible();
});
