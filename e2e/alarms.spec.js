import {readFile} from 'node:fs/promises';
import {
  THREE_TIMES,
  livedExport,
  local,
} from '../packages/rules/testing/alarms.js';
import {expect, test} from './fixtures.js';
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

const NOW = local('2027-03-10T07:58');
const atNow = {before: (page) => page.clock.install({time: NOW})};

const notification = (page) => page.getByRole('alertdialog');

const importFile = (page, text) =>
  pickFile(page, 'Import alarms', {
    name: 'alarms.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

const downloadFrom = async (page, name) => {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await download).path(), 'utf8');
};

test('a snoozed alarm rings again 10 minutes later, offline and signed out @check-05', async ({
  open,
}) => {
  const page = await open('/app/', atNow);
  await button(page, 'Alarms').click();
  await expect(shownText(page, 'No alarms yet')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Add alarm').click();
  await field(page, 'Title').fill('Losartan');
  await page.getByLabel('Time', {exact: true}).fill('08:00');
  await expect(shownText(page, 'Every day at 08:00')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shownText(page, 'Later today')).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(notification(page)).toHaveCount(0);
  await page.clock.fastForward('01:00');
  await expect(notification(page)).toContainText('Alarm 1 · 08:00');
  await expect(notification(page)).not.toContainText('Losartan');
  await button(notification(page), 'Snooze 10 min').click();
  await expect(shownText(page, 'Snoozed until 08:10')).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await button(page, 'Alarms').click();
  await page.clock.fastForward('09:00');
  await expect(shownText(page, 'Snoozed until 08:10')).toBeVisible();
  await expect(notification(page)).toHaveCount(0);
  await page.clock.fastForward('01:00');
  await button(notification(page), 'Done').click();
  await expect(shownText(page, 'Done at 08:10')).toBeVisible();
  await choose(page, 'Log');
  await expect(shownText(page, 'snoozed', {exact: true})).toHaveCount(1);
  await expect(shownText(page, 'done', {exact: true})).toHaveCount(1);
});

test('"Remind me" makes an alarm whose refill warning leads back to the discount', async ({
  open,
}) => {
  const page = await openPhone(open, atNow);
  await openTab(page, 'Benefits');
  await page
    .getByRole('button', {name: /^Search/})
    .first()
    .click();
  await page
    .getByRole('searchbox')
    .or(page.getByRole('textbox'))
    .fill('losartana');
  await page
    .getByRole('button', {name: /losartana/i})
    .first()
    .click();
  await button(page, 'Remind me').click();
  await expect(field(page, 'Title')).toHaveValue(/losartana/i);
  await page.getByRole('switch', {name: 'Count what is left'}).click();
  await field(page, 'Units left').fill('8');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Saved. Next: Today at 08:00')).toBeVisible();

  await page.reload();
  await openRow(page, 'Next alarm');
  await page.clock.fastForward('02:00');
  await button(notification(page), 'Done').click();
  await page.getByRole('button', {name: /Only 7 left/}).click();
  await expect(button(page, 'Find pharmacy')).toBeVisible();
});

test('alarms and their history move to a new phone', async ({open}) => {
  const openSettings = async () => {
    const page = await open('/app/', atNow);
    await button(page, 'Alarms').click();
    await button(page, 'Notifications').click();
    return page;
  };
  const oldPhone = await openSettings();
  await importFile(
    oldPhone,
    livedExport(
      [
        {id: 'a', times: THREE_TIMES},
        {id: 'b', title: 'Pressure', type: 'pressure'},
      ],
      60,
      NOW,
    ),
  );
  await expect(shownText(oldPhone, '2 alarms imported')).toBeVisible();
  const exported = await downloadFrom(oldPhone, 'Export alarms');

  const page = await openSettings();
  await importFile(page, exported.slice(0, -200));
  await expect(page.getByRole('alert')).toContainText('Nothing was changed');
  await importFile(page, exported);
  await expect(shownText(page, '2 alarms imported')).toBeVisible();
  await goBack(page);
  await choose(page, 'My alarms');
  await button(page, 'History: Pressure').click();
  await expect(
    page.getByRole('img', {name: /^Chart of this month/}),
  ).toBeVisible();
  const lines = (await downloadFrom(page, 'Share as a spreadsheet'))
    .trim()
    .split('\r\n');
  expect(lines).toHaveLength(1 + 60);
  expect(lines[0]).toContain('Systolic (mmHg)');
});
