import {
  THREE_TIMES,
  livedExport,
  local,
} from '../packages/rules/testing/alarms.js';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {
  button,
  choose,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  pickFile,
  shownText,
} from './support/phone.js';

const NOW = local('2027-03-10T07:50');
const ALARMS = [
  {id: 'a', title: 'Pressão', type: 'pressure'},
  {
    id: 'b',
    title: 'Hidroclorotiazida 25 mg',
    times: THREE_TIMES,
    stock: {left: 4, perDose: 1, warnAt: 7},
  },
];

// Waits for `text`, so that axe sees the screen with its content.
const check = async (page, text) => {
  await expect(shownText(page, text).first()).toBeVisible();
  await expectAccessible(page, String(text));
};

const tourBenefits = async (page) => {
  await openTab(page, 'Benefits');
  await check(page, 'Purchases and savings');
  await openRow(page, 'Search medicines');
  await check(page, 'What is on your prescription?');
  await field(page, 'Name, ingredient or barcode').fill('losartana potasica');
  await check(page, 'Near match');
  await page.getByRole('button', {name: /R\$ 50,00/}).click();
  await check(page, 'Ask your pharmacist');
  await button(page, 'Remind me').click();
  await check(page, 'Next times');
  await goBack(page);
  await button(page, 'Find pharmacy').click();
  await button(page, 'Hours').first().click();
  await check(page, 'Only open');
  await field(page, 'City or postcode').fill('bom jesus');
  await check(page, 'Which city?');
  await goBack(page);
  await goBack(page);
  await field(page, 'Name, ingredient or barcode').fill('qqqq');
  await check(page, 'No registered medicine matches');
  await field(page, 'Name, ingredient or barcode').clear();
  await check(page, 'Recent searches');
  await goBack(page);
  await openRow(page, 'My medicines');
  await check(page, 'Total for one box of each');
  await goBack(page);
  await openRow(page, 'Purchases and savings');
  await check(page, 'Total saved');
  await goBack(page);
};

const tourAlarms = async (page) => {
  await openTab(page, 'My Health');
  await openRow(page, 'Alarms');
  await check(page, 'No alarms yet');
  await button(page, 'Notifications').click();
  await pickFile(page, 'Import alarms', {
    name: 'alarms.json',
    mimeType: 'application/json',
    buffer: Buffer.from(livedExport(ALARMS, 12, NOW)),
  });
  await check(page, '2 alarms imported');
  await goBack(page);
  await openRow(page, 'Done early: Pressão');
  await button(page, 'Save reading').click();
  await check(page, 'from 50 to 300');
  await button(page, 'Not now').click();
  await openRow(page, 'Undo: Pressão');
  await check(page, 'Mark as not done?');
  await button(page, 'Keep as done').click();
  await page.clock.fastForward('10:00');
  await check(page, 'It is time.');
  await button(page.getByRole('alertdialog'), 'Snooze 10 min').click();
  await check(page, 'Snoozed until');
  await choose(page, 'Log');
  await check(page, 'measured');
  await choose(page, 'My alarms');
  await check(page, 'Will my alarms ring?');
  await button(page, 'History: Pressão').click();
  await openRow(page, 'Tuesday, 9 March');
  await check(page, '09/03/2027');
  await goBack(page);
  await button(page, 'Edit: Hidroclorotiazida 25 mg').click();
  await choose(page, 'Custom days');
  await choose(page, 'Until a date');
  await button(page, 'Save').click();
  await check(page, 'Choose a date.');
  await button(page, 'Delete alarm').click();
  await check(page, 'It will not ring again');
};

test('axe finds no serious fault in medicines, pharmacies, purchases or alarms', async ({
  open,
}) => {
  const page = await openPhone(open, {
    before: (opening) => opening.clock.install({time: NOW}),
    permissions: ['geolocation'],
    geolocation: {latitude: -23.5614, longitude: -46.6559},
  });
  await tourBenefits(page);
  await tourAlarms(page);
});
