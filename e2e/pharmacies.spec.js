import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {openConsole} from './support/console.js';
import {scan} from './support/counter.js';
import {chooseImportFile} from './support/imports.js';
import {
  button,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  shownText,
} from './support/phone.js';

const BARCODE = '2009999999997';
const PRICE_LIST = `Lista de preços fictícia
SUBSTÂNCIA;LABORATÓRIO;CÓDIGO GGREM;EAN 1;PRODUTO;APRESENTAÇÃO;PMC 18%
CARVEDILOL;EXEMPLO;912345678901234;${BARCODE};CARDIVELA;25 MG COM CT BL AL PLAS INC X 30;80,00`;
const PHARMACY_LIST = `Nome;Endereço;Cidade;UF;Horário
Farmácia do Frevo;Rua do Sol, 10;Olinda;PE;24 horas`;

const importList = async (page, text, adjust) => {
  await chooseImportFile(page, text);
  await adjust?.();
  await button(page, 'Import 1 row').click();
  await button(page, 'Done').click();
};

const openCounter = async (open, key) => {
  const page = await open('/counter/');
  await expect(field(page, 'Counter key')).toBeFocused();
  await scan(page, key);
  await expect(field(page, 'Card number')).toBeFocused();
  return page;
};

const openLocator = async (open, options) => {
  const page = await openPhone(open, options);
  await openTab(page, 'Benefits');
  await openRow(page, 'Pharmacies');
  return page;
};

const listed = (page) =>
  page.getByRole('list', {name: 'Pharmacies'}).getByRole('listitem');

test('with location denied, a city lists its accredited pharmacies @check-10', async ({
  open,
}) => {
  const page = await openLocator(open, {permissions: []});
  await expect(shownText(page, 'Location is not allowed')).toBeVisible();
  await expectAccessible(page, 'location denied');
  await field(page, 'City or postcode').fill('sao paulo');
  await expect(listed(page)).toHaveCount(7);
  await expect(shownText(page, 'Drogaria Quaresmeira')).toBeVisible();
  await expect(shownText(page, 'Farmácia Antiga')).toHaveCount(0);

  await field(page, 'City or postcode').fill('bom jesus');
  await page.getByRole('radio', {name: 'Bom Jesus, PI'}).click();
  await expect(listed(page)).toHaveText([/Farmácia Carnaúba/]);
});

test('with a position, the nearest pharmacy comes first, on the drawing too', async ({
  open,
}) => {
  const page = await openLocator(open, {
    permissions: ['geolocation'],
    geolocation: {latitude: -23.5614, longitude: -46.6559},
  });
  await expect(listed(page)).toHaveCount(6);
  await expect(listed(page).first()).toHaveText(
    /1\. Farmácia Ipê Amarelo.*230 m.*Open now/,
  );
  await expect(page.getByRole('img', {name: /^Map of/})).toHaveText(
    /654321You/,
  );
});

test("an imported price reaches the counter and the member's savings", async ({
  open,
  server,
}) => {
  const admin = await openConsole({open, server}, 'admin');
  await admin.getByRole('link', {name: /^Catalogue/}).click();
  await importList(admin, PRICE_LIST, async () => {
    await admin.getByLabel('Discount for new medicines').fill('25');
    await admin.keyboard.press('Tab');
  });
  await openTab(admin, 'Pharmacies');
  await button(admin, 'Add pharmacy').waitFor();
  await importList(admin, PHARMACY_LIST);
  await button(admin, 'Counter keys of Farmácia do Frevo').click();
  await admin.getByRole('textbox', {name: 'Name of the till'}).fill('Caixa 1');
  await button(admin, 'Issue key').click();
  const key = await admin.getByRole('code').textContent();

  const phone = await openPhone(open, {login: 'member4@example.com'});
  await openTab(phone, 'Benefits');
  await openRow(phone, 'Search medicines');
  await phone
    .getByRole('textbox')
    .or(phone.getByRole('searchbox'))
    .filter({visible: true})
    .fill('carvedilo');
  await phone.getByRole('button', {name: /Cardivela/i}).click();
  await expect(shownText(phone, 'R$ 60,00').first()).toBeVisible();
  await button(phone, 'Find pharmacy').click();
  await field(phone, 'City or postcode').fill('olinda');
  await expect(listed(phone)).toHaveText([/Farmácia do Frevo.*Open now/]);

  const counter = await openCounter(open, key);
  await scan(counter, '7000123456780006');
  await expect(counter.getByText('Beatriz Araújo Campos')).toBeVisible();
  await expect(counter.getByLabel('Medicine', {exact: true})).toBeFocused();
  await scan(counter, BARCODE);
  await scan(counter, BARCODE);
  await expect(counter.getByText('To pay R$ 120,00')).toBeVisible();
  // The server stores the sale, but its answer is lost on the way back.
  await counter.route(
    '**/api/counter/sales',
    (route) => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await counter.keyboard.press('F9');
  await expect(counter.getByText('it will count only once')).toBeVisible();
  await counter.keyboard.press('F9');
  await expect(counter.getByText('Charge R$ 120,00')).toBeVisible();
  await expect(field(counter, 'Card number')).toBeFocused();

  for (let step = 0; step < 3; step++) {
    await goBack(phone);
  }
  await openRow(phone, 'Purchases and savings');
  await expect(shownText(phone, 'R$ 40,00', {exact: true})).toBeVisible();
  await expect(shownText(phone, 'You saved R$ 40,00')).toHaveCount(1);

  await button(counter, /^Reverse: /).click();
  await button(counter, 'Reverse sale').click();
  await expect(shownText(phone, 'Reversed by the pharmacy')).toBeVisible();
  await expect(shownText(phone, 'R$ 0,00', {exact: true})).toBeVisible();

  await button(admin, 'Revoke').click();
  await button(admin, 'Revoke key').click();
  await expect(admin.getByText(/^Revoked /)).toBeVisible();
  await counter.keyboard.press('F2');
  await scan(counter, '7000123456780006');
  await expect(field(counter, 'Counter key')).toBeFocused();
  await expect(counter.getByRole('alert')).toContainText('revoked');
});

test('an administrator adds a pharmacy, sets its weekly hours, and the history shows it', async ({
  open,
  server,
}) => {
  const page = await openConsole({open, server}, 'admin');
  await page.getByRole('link', {name: /^Catalogue/}).click();
  await openTab(page, 'Pharmacies');
  await button(page, 'Add pharmacy').click();
  for (const [label, text] of Object.entries({
    Name: 'Farmácia Nova',
    Address: 'Rua C, 3',
    City: 'Natal',
    CNPJ: '11222333000180',
  })) {
    await field(page, label).fill(text);
  }
  await button(page, 'Save').click();
  await expect(page.getByText('This CNPJ is not valid')).toBeVisible();
  await field(page, 'CNPJ').fill('11222333000181');
  await button(page, 'Save').click();
  await button(page, 'Edit Farmácia Nova').click();
  await field(page, 'Opening hours').fill('Seg a sex, 8h às 18h');
  await page.getByLabel('Friday: closes').fill('02:00');
  await page.getByLabel('Sunday', {exact: true}).selectOption('24 hours');
  await button(page, 'Save').click();
  await button(page, 'History of Farmácia Nova').click();
  await expect(
    page.getByRole('table', {name: 'History'}).getByRole('row').nth(1),
  ).toHaveText(
    /Carla FontesOpening hours: — → Mo-Th 08:00-18:00; Fr 08:00-02:00; Sa off; Su 00:00-24:00$/,
  );
});
