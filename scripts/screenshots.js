// Makes the README's pictures from the demo: `npm run screenshots`.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {expect, test} from '../e2e/fixtures.js';
import {
  MARIA,
  acceptDisclaimer,
  openConsoleOnDuty,
  writeInChat,
} from '../e2e/support/calls.js';
import {messageLog, reply, takeChat} from '../e2e/support/console.js';
import {
  button,
  field,
  openPhone,
  openRow,
  openTab,
  pickFile,
  shownText,
} from '../e2e/support/phone.js';
import {livedExport, local} from '../packages/rules/testing/alarms.js';
import {root} from './shell.js';

const IMAGES = path.join(root, 'docs/images');
const NOW = local('2027-03-10T10:20');
const PHONE = {width: 360, height: 740};
const SCALE = 1.5;
const GAP = 24;
const TRANSITION_MS = 1000;

const ALARMS = [
  {id: 'a', title: 'Losartana 50 mg', times: ['08:00', '20:00']},
  {id: 'b', title: 'Metformina 850 mg', times: ['12:30']},
  {id: 'c', title: 'Blood pressure', type: 'pressure', times: ['18:00']},
];
const QUESTION =
  'Good morning. I forgot last night’s blood pressure pill. Should I take two today?';
const EXCHANGES = [
  [
    'Good morning, Maria. No, take only your usual dose. Any headache, dizziness or chest pain?',
    'No, I feel fine. It was 135 over 85 just now.',
  ],
  [
    'Good. Measure it again this evening, and write to us at any hour if you feel unwell.',
    'I will. Thank you, Ana!',
  ],
];

const capture = async (page) => {
  await page.mouse.move(0, 0);
  await page.evaluate('document.activeElement.blur()');
  await page.waitForTimeout(TRANSITION_MS);
  return page.screenshot();
};

const save = (picture, name) =>
  picture.png({palette: true}).toFile(path.join(IMAGES, name));

const framed = (screen) => {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const outline = (paint) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="30" ${paint}/></svg>`,
    );
  return sharp(screen)
    .ensureAlpha()
    .composite([
      {input: outline('fill="#000"'), blend: 'dest-in'},
      {input: outline('fill="none" stroke="#9aa5ad" stroke-width="2"')},
    ])
    .toBuffer();
};

const strip = async (screens) =>
  sharp(await Promise.all(screens.map(framed)), {
    join: {across: screens.length, shim: GAP, background: '#0000'},
  });

const showAlarms = async (phone) => {
  await openRow(phone, 'No alarm set');
  await button(phone, 'Notifications').click();
  await pickFile(phone, 'Import alarms', {
    name: 'alarms.json',
    mimeType: 'application/json',
    buffer: Buffer.from(livedExport(ALARMS, 14, NOW)),
  });
  await shownText(phone, 'alarms imported').waitFor();
  await phone.reload();
  await openRow(phone, 'Next alarm');
  await shownText(phone, 'Later today').first().waitFor();
};

const showMedicine = async (phone) => {
  await openTab(phone, 'Benefits');
  await openRow(phone, 'Search medicines');
  await field(phone, 'Name, ingredient or barcode').fill('losartana 50');
  await button(phone, /Maximum price R\$ 50,00/).click();
  await button(phone, 'Find pharmacy').waitFor();
};

const showChat = async (phone, nurse) => {
  await button(phone, 'Chat').click();
  await acceptDisclaimer(phone);
  await writeInChat(phone, QUESTION);
  await takeChat(nurse, MARIA);
  for (const [advice, answer] of EXCHANGES) {
    await reply(nurse, advice);
    await shownText(phone, advice).waitFor();
    await writeInChat(phone, answer);
    await expect(messageLog(nurse)).toContainText(answer);
  }
};

const showCard = async (phone) => {
  await openRow(phone, 'Member card');
  await phone.getByRole('heading', {name: 'Member card'}).waitFor();
};

test.use({serverOptions: {now: NOW}});

test('screenshots', async ({open, server}) => {
  const before = (page) => page.clock.install({time: NOW});
  const nurse = await openConsoleOnDuty({open, server}, 'nurse', {before});
  const phone = await openPhone(open, {
    before,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
  });
  const screen = async (show) => {
    await phone.reload();
    await show(phone, nurse);
    return capture(phone);
  };

  const alarms = await screen(showAlarms);
  const home = await screen(() => button(phone, /^Next alarm/).waitFor());
  const card = await screen(showCard);
  const medicine = await screen(showMedicine);
  const chat = await screen(showChat);

  await mkdir(IMAGES, {recursive: true});
  await save(await strip([home, card, chat, medicine, alarms]), 'phone.png');
  await save(sharp(await capture(nurse)), 'console.png');
});
