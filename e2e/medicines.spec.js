import {expect, test} from './fixtures.js';
import {signInAtConsole} from './support/console.js';
import {
  button,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  shownText,
} from './support/phone.js';

const searchOnPhone = async (open, text) => {
  const phone = await openPhone(open);
  await openTab(phone, 'Benefits');
  await openRow(phone, 'Search medicines');
  await field(phone, 'Name, ingredient or barcode').fill(text);
  return phone;
};

test(
  '5,000 cents at 30% shows as R$ 35,00, and stays beside the card offline',
  {tag: '@check-03'},
  async ({open, server}) => {
    const phone = await searchOnPhone(open, 'losartana potasica 50');
    await expect(shownText(phone, 'No exact match')).toBeVisible();
    await phone
      .getByRole('button', {name: /Near match.*Maximum price R\$ 50,00/})
      .click();

    await expect(
      shownText(phone, 'You save R$ 15,00').locator('..'),
    ).toContainText('R$ 35,00');
    await expect(shownText(phone, 'Ask your pharmacist')).toBeVisible();
    await expect(button(phone, 'Find pharmacy')).toBeVisible();
    await button(phone, 'Save to My medicines').click();
    await expect(shownText(phone, 'Saved to My medicines')).toBeVisible();
    await goBack(phone);

    server.faults.failing = true;
    await phone.reload();
    await openTab(phone, 'Benefits');
    await openRow(phone, 'My medicines');
    await button(phone, 'Show my card').click();
    await expect(
      phone.getByRole('heading', {name: 'Member card'}),
    ).toBeVisible();
    await expect(
      phone.getByRole('button', {name: /^Losartana.*R\$ 35,00/}),
    ).toBeVisible();
    await expect(shownText(phone, 'R$ 77,42').last()).toBeVisible();
  },
);

test('an administrator edits, discounts in bulk and deactivates, and members see it', async ({
  open,
  server,
}) => {
  const admin = await open('/console/');
  await signInAtConsole(admin, server.url, 'admin');
  await admin.getByRole('link', {name: /Catalogue/}).click();
  const dialog = admin.getByRole('dialog');
  const row = admin.getByRole('row', {name: /Pressalva/});
  await admin.getByRole('searchbox', {name: /ingredient/}).fill('pressalva');

  await button(admin, 'Edit: Pressalva').click();
  await dialog.getByLabel('Maximum price').fill('1.100,00');
  await dialog.getByLabel('Discount').fill('95');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText(
    'The discount is a whole number from 0 to 90',
  );
  await dialog.getByLabel('Discount').fill('20');
  await button(dialog, 'Save').click();
  await expect(row).toContainText('R$ 880,00');

  await button(admin, 'Bulk discount').click();
  await dialog.getByPlaceholder('Type to search').fill('araucaria');
  await admin.getByRole('option', {name: /Araucária/}).click();
  await dialog.getByRole('heading').click();
  await dialog.getByLabel('New discount').fill('50');
  await button(dialog, 'Preview').click();
  await expect(dialog).toContainText('9 medicines will change to 50%');
  await expect(dialog).toContainText('R$ 880,00 → R$ 550,00');
  await button(dialog, 'Apply discount').click();
  await expect(dialog).toBeHidden();

  await button(admin, 'History of Pressalva').click();
  await expect(dialog).toContainText('Discount: 20% → 50%');
  await expect(dialog).toContainText('Maximum price: R$ 80,00 → R$ 1.100,00');
  await expect(dialog).toContainText('Carla Fontes');
  await button(dialog, 'Close').click();

  const phone = await searchOnPhone(open, 'pressalva');
  await expect(shownText(phone, 'R$ 550,00')).toBeVisible();
  await button(admin, 'Deactivate: Pressalva').click();
  await expect(row).toContainText('Inactive');
  await field(phone, 'Name, ingredient or barcode').fill('pressalv');
  await expect(
    shownText(phone, 'No registered medicine matches'),
  ).toBeVisible();
});
