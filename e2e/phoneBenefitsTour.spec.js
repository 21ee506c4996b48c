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
  await goBack(page);
  await openRow(page, 'My medicines');
  await check(page, 'Total for one box of each');
  await goBack(page);
  await openRow(page, 'Purchases and savings');
  await check(page, 'Total saved');
  await goBack(page);
};

const tourDocuments = async (page) => {
  await openTab(page, 'My Health');
  await openRow(page, 'Prescriptions and certificates');
  await check(page, 'Prescription');
  await page.getByRole('button', {name: /Receita da pressão/}).click();
  await button(page, 'Zoom in').waitFor();
  await check(page, /Clínica fictícia/);
  await button(page, 'Rename').click();
  await check(page, 'Save');
  await button(page, 'Save').click();
  await goBack(page);
  await button(page, 'Add document').click();
  await button(page, 'Save').click();
  await check(page, 'Fill in this field');
  await goBack(page);
  await goBack(page);
};

const tourAlarms = async (page) => {
  await openRow(page, 'Alarms');
  await check(page, 'No alarms yet');
  await button(page, 'Notifications').click();
  await pickFile(page, 'Import alarms', {
    name: 'alarms.json',
    mimeType: 'application/json',
    buffer: Buffer.from(livedExport(ALARMS, 12, NOW)),
  });
  await check(page, 'Will my alarms ring?');
  await goBack(page);
  await check(page, 'See the discount');
  await openRow(page, 'Done early: Pressão');
  await check(page, 'Save reading');
  await button(page, 'Not now').click();
  await choose(page, 'Log');
  await check(page, 'snoozed');
  await choose(page, 'My alarms');
  await check(page, 'Will my alarms ring?');
  await button(page, 'History: Pressão').click();
  await check(page, 'Readings');
  await goBack(page);
  await button(page, 'Edit: Hidroclorotiazida 25 mg').click();
  await check(page, 'Units left');
  await goBack(page);
  await goBack(page);
};

const tourNews = async (page) => {
  await openTab(page, 'More');
  await button(page, 'News').click();
  await check(page, /Como medir a pressão/);
  await page.getByRole('button', {name: /Como medir a pressão/}).click();
  await check(page, /Como medir a pressão/);
};

test('axe finds no serious fault in benefits, documents, alarms or news', async ({
  open,
}) => {
  const page = await openPhone(open, {
    before: (opening) => opening.clock.install({time: NOW}),
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: {latitude: -23.5614, longitude: -46.6559},
  });
  await tourBenefits(page);
  await tourDocuments(page);
  await tourAlarms(page);
  await tourNews(page);
});
