import {DEMO_COUNTER_KEY} from '../apps/server/src/demo/pharmacies.js';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {scan} from './support/counter.js';
import {button, field} from './support/phone.js';

const CARDS = {
  valid: '7000123456780001',
  inactive: '7000123456780003',
  expired: '7000123456780006',
};
const BARCODES = {losartan: '2000000000015', unknown: '2009999999997'};

const medicineField = (page) => page.getByLabel('Medicine', {exact: true});

// Waits for `text`, so that axe sees that state.
const check = async (page, text) => {
  await expect(page.getByText(text).first()).toBeVisible();
  const covered = await page.getByRole('dialog').isVisible();
  await expectAccessible(
    page,
    String(text),
    covered ? '[role=dialog]' : 'html',
  );
};

const tabTo = async (page, control) => {
  for (let presses = 0; presses < 40; presses += 1) {
    await page.keyboard.press('Tab');
    if (await control.evaluate((element) => element.matches(':focus'))) {
      break;
    }
  }
  await expect(control).toBeFocused();
};

const activate = async (page, name) => {
  await tabTo(page, button(page, name).first());
  await page.keyboard.press('Enter');
};

const connect = async (page) => {
  await expect(field(page, 'Counter key')).toBeFocused();
  await scan(page, 'WRONG');
  await check(page, 'This key is wrong');
  await page.keyboard.press('ControlOrMeta+A');
  await scan(page, DEMO_COUNTER_KEY.toLowerCase());
  await expect(field(page, 'Card number')).toBeFocused();
};

const refuseCards = async (page, {context: {db}}) => {
  await db
    .updateTable('members')
    .set({cardValidUntil: '2020-01-31'})
    .where('cardNumber', '=', CARDS.expired)
    .execute();
  await scan(page, '999');
  await check(page, 'No card has this number');
  await scan(page, CARDS.expired);
  await check(page, 'Last valid on 31/01/2020');
  await scan(page, CARDS.inactive);
  await check(page, 'Membership inactive');
};

const fillSale = async (page) => {
  await page.keyboard.press('F4');
  await scan(page, BARCODES.unknown);
  await check(page, `Barcode ${BARCODES.unknown} was not added`);
  await page.keyboard.type('lipanur');
  await page.getByRole('option', {name: /Lipanor/}).waitFor();
  await page.keyboard.press('ArrowDown');
  await check(page, 'Near match');
  await page.keyboard.press('Enter');
  await scan(page, BARCODES.losartan);
  await expect(page.getByText('To pay R$ 87,63')).toBeVisible();
  await expect(button(page, 'Record sale')).toBeDisabled();
  await tabTo(page, page.getByLabel('Packs of Lipanor'));
  await page.keyboard.press('ArrowDown');
  await check(page, 'To pay R$ 140,26');
};

const recordSale = async (page, {context: {db}, faults}) => {
  await db.updateTable('medicines').set({discountPct: 50}).execute();
  await db
    .updateTable('medicines')
    .set({active: false})
    .where('name', '=', 'Losartana Potássica')
    .execute();
  await page.keyboard.press('F2');
  await scan(page, CARDS.valid);
  await expect(medicineField(page)).toBeFocused();
  await page.keyboard.press('F9');
  await check(page, 'The price of Lipanor has changed');
  await expect(medicineField(page)).toBeFocused();
  await page.keyboard.press('F9');
  await check(page, 'No longer in the programme');
  await activate(page, 'Remove Losartana Potássica');
  await expect(medicineField(page)).toBeFocused();
  faults.failing = true;
  await page.keyboard.press('F9');
  await check(page, 'it will count only once');
  faults.failing = false;
  await page.keyboard.press('F9');
  await check(page, 'Charge R$ 61,92');
  await expect(field(page, 'Card number')).toBeFocused();
};

const reverseSale = async (page) => {
  await expect(page.getByRole('cell', {name: '2 × Lipanor'})).toBeVisible();
  await activate(page, /^Reverse: /);
  await check(page, 'This cannot be undone');
  await activate(page, 'Reverse sale');
  await expect(page.getByRole('dialog')).toBeHidden();
  await check(page, 'Reversed');
  await expect(page.getByText('Charge R$')).toBeHidden();
  await expect(field(page, 'Card number')).toBeFocused();
};

const closeDown = async (page, {context: {db}, faults}) => {
  await db.updateTable('pharmacies').set({accredited: false}).execute();
  faults.failing = true;
  await page.reload();
  await check(page, 'Network unavailable');
  faults.failing = false;
  await activate(page, 'Try again');
  await check(page, /accredited/);
  await activate(page, 'Disconnect');
  await check(page, 'Disconnect this computer?');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Counter key')).toBeFocused();
};

test('the counter works by keyboard alone, and axe finds no serious fault on the way', async ({
  open,
  server,
}) => {
  const page = await open('/counter/');
  for (const step of [
    connect,
    refuseCards,
    fillSale,
    recordSale,
    reverseSale,
    closeDown,
  ]) {
    await test.step(step.name, () => step(page, server));
  }
});
