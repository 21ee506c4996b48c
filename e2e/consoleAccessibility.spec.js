import {MINUTE} from '@telehealth/rules/dates';
import {DEMO_COUNTER_KEY} from '../apps/server/src/demo/pharmacies.js';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {
  acceptCall,
  button,
  findMember,
  goOnDuty,
  hangUp,
  openConsole,
  photoFile,
  queueRow,
  replyWithPhoto,
  sessionRequest,
  signInAtConsole,
  takeChat,
} from './support/console.js';
import {chooseImportFile} from './support/imports.js';

// A Monday, 08:00 in São Paulo: an hour before Maria's booked session.
test.use({serverOptions: {now: '2030-03-04T11:00:00Z'}});

const STILL = {reducedMotion: 'reduce'};
const MEMBER_LIST = `CPF;Nome;Nascimento;Plano;Carteirinha;Validade;Situação;Obs
012.345.678-90;Inês Simões;04/03/1956;Família;700042;31/12/2040;Ativa;
111.444.777-35;;;;;;Cancelado;
123;Sem CPF;04/03/1956;Família;700043;31/12/2040;Ativa;`;
const PRICE_LIST = `SUBSTÂNCIA;PRODUTO;APRESENTAÇÃO;PMC 17%;PMC 18%
CARVEDILOL;CARDIVELA;25 MG COM CT BL AL PLAS INC X 30;79,00;80,00`;

const dialog = (page) => page.getByRole('dialog').last();
const openTab = (page, name) => page.getByRole('tab', {name}).click();

const check = async (page, name) => {
  await expect(page.getByRole('status', {name: 'Loading'})).toHaveCount(0);
  const covered = await dialog(page).isVisible();
  await expectAccessible(page, name, covered ? '[role=dialog]' : undefined);
};

// Opens a dialog and closes it by keyboard, which must bring the focus back.
const checkDialog = async (page, name, role = 'button') => {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const opener = page.getByRole(role, {name}).first();
  await opener.press('Space');
  await expect(dialog(page).locator(':focus')).toBeAttached();
  await check(page, name);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
};

const checkMenu = async (page, name, item) => {
  await button(page, name).first().click();
  await page.getByRole('menuitem', {name: item}).waitFor();
  await check(page, `menu of ${name}`);
  await page.getByRole('menuitem', {name: item}).click();
};

const visitQueue = async (page, server) => {
  await page.getByText('You are off duty').waitFor();
  await check(page, 'off duty');
  await goOnDuty(page);
  await queueRow(page, 'To call back', 'Antônio').click();
  await button(page, 'Sign and log call').click();
  await check(page, 'call-back');

  await takeChat(page, 'Beatriz Araújo Campos');
  await replyWithPhoto(page, await photoFile());
  await page.getByText('sending').waitFor({state: 'detached'});
  await button(page, 'Close chat').click();
  await check(page, 'chat');
  await checkDialog(page, 'Enlarge the photo');
  await checkDialog(page, 'On duty', 'switch');
  await checkMenu(page, 'Hand over', 'Back to the Queue');

  const luiza = await server.as('member2');
  await luiza.connect();
  const call = await luiza.post('/api/calls', {kind: 'care'});
  await queueRow(page, 'Waiting for video', luiza.name).click();
  await check(page, 'waiting call');
  await button(page, 'Accept call').click();
  await page.getByText('Ringing…').waitFor();
  await luiza.post(`/api/calls/${call.id}/join`);
  await page.getByLabel('Your camera').waitFor();
  await check(page, 'call');
  await checkDialog(page, 'Confirm photo ID');
  await page.getByRole('link', {name: 'Member record'}).click();
  await page.getByText('Find a member').waitFor();
  await check(page, 'member search, under a call');
  await page.getByRole('link', {name: 'Back to the call'}).click();
  await hangUp(page);
  await button(page, 'Sign summary').waitFor();
  await check(page, 'wrap-up');
};

const visitRecord = async (page) => {
  await findMember(page, 'maria', 'Maria Aparecida Souza');
  await button(page, 'Add an addendum').first().click();
  await button(page, 'Log a phone call').click();
  await check(page, 'record');
  await button(page, 'Log a phone call').click();
  await checkDialog(page, 'Revoke login');
  await openTab(page, 'Medicines');
  await check(page, 'entries');
  await checkDialog(page, 'Withdraw');
  await button(page, 'Add a medicine').click();
  await dialog(page).getByLabel('Name').fill('Losartana');
  await check(page, 'entry');
  await button(dialog(page), 'Cancel').click();
  await check(page, 'discard');
  await button(dialog(page), 'Discard').click();
  await openTab(page, 'Documents');
  await button(page, 'View: Receita').first().waitFor();
  await check(page, 'documents');

  await checkMenu(page, 'Ana Ribeiro', 'Sign out');
  await check(page, 'sign-out');
  await button(dialog(page), 'Go back').click();
  await button(page, 'Ana Ribeiro').click();
  await page.getByRole('menuitem', {name: 'Lock the screen'}).click();
  await check(page, 'lock');
};

const visitPsychology = async (page, server) => {
  await page.getByRole('link', {name: /^Agenda/}).click();
  await sessionRequest(page, 'Beatriz').waitFor();
  await check(page, 'agenda');
  await checkDialog(page, 'Decline');
  await checkDialog(page, 'Availability');
  await page.getByRole('link', {name: /^Queue/}).click();
  await queueRow(page, 'Next sessions', 'Maria').click();
  await button(page, 'Enter the room').click();
  await page.getByText('You are in the room').waitFor();
  await check(page, 'booked session');
  await checkDialog(page, 'Book the next session');

  await page.getByRole('link', {name: /^Queue/}).click();
  await goOnDuty(page);
  const antonio = await server.as('member3');
  const socket = await antonio.connect();
  const call = await antonio.post('/api/calls', {kind: 'psychology'});
  await socket.say(call.threadId, 'Não estou bem');
  await queueRow(page, 'Waiting for chat', antonio.name).click();
  await check(page, 'sealed chat');
  await acceptCall(page, antonio.name);
  await page.getByText('Ringing…').waitFor();
  await antonio.post(`/api/calls/${call.id}/join`);
  await page.getByLabel('Private notes').waitFor();
  await check(page, 'session call');
  await button(page, 'Record consent').click();
  await button(page, 'Add').click();
  await openTab(page, 'Safety plan');
  await check(page, 'consent, emergency contact and safety plan');
  await hangUp(page);
  await page.getByLabel('Safety note').waitFor();
  await check(page, 'session wrap-up');
};

const visitContent = async (page) => {
  await page.getByRole('table').waitFor();
  await check(page, 'content');
  await checkDialog(page, 'Edit:');
};

const visitMembers = async (page, server) => {
  await page.getByRole('table').waitFor();
  await check(page, 'members');
  await checkDialog(page, 'Add member');
  await checkMenu(page, 'Change the status of Luíza', 'Suspend');
  await check(page, 'status');
  await button(dialog(page), 'Suspend').click();
  await checkDialog(page, 'Import');
  await chooseImportFile(page, MEMBER_LIST);
  await page.getByLabel('Skip the row with an error').check();
  await check(page, 'import preview');
  await button(page, 'Import 2 rows').click();
  await button(page, 'Done').waitFor();
  await check(page, 'import done');
  await button(page, 'Done').click();
  await (await server.as('member4')).post('/api/me/deletion-request');
  await openTab(page, 'Deletion requests');
  await button(page, 'Delete account').waitFor();
  await check(page, 'deletion requests');
  await checkDialog(page, 'Delete account');
  await openTab(page, 'History');
  await check(page, 'member history');
};

const visitCatalogue = async (page) => {
  await page.getByRole('link', {name: /^Catalogue/}).click();
  await page.getByRole('table', {name: 'Medicines'}).waitFor();
  await check(page, 'medicines');
  await checkDialog(page, 'Edit:');
  await chooseImportFile(page, PRICE_LIST);
  await page.getByText('The file has several columns').waitFor();
  await check(page, 'price list');
  await page.keyboard.press('Escape');
  await button(page, 'Bulk discount').click();
  await dialog(page).getByPlaceholder('Type to search').click();
  await page.getByRole('listbox').getByRole('option').first().click();
  await dialog(page).getByLabel('New discount').fill('33');
  await check(page, 'bulk discount');
  await button(page, 'Preview').click();
  await check(page, 'bulk preview');
  await button(page, 'Apply discount').click();
  await page.getByText('Discount applied').waitFor();
  await checkDialog(page, 'History');

  await openTab(page, 'Pharmacies');
  await page.getByRole('table', {name: 'Pharmacies'}).waitFor();
  await check(page, 'pharmacies');
  await checkDialog(page, 'Edit Farmácia Ipê');
  await checkDialog(page, 'Ipê Amarelo', 'switch');
  await button(page, 'Counter keys of Farmácia Ipê').click();
  await page.getByRole('textbox', {name: 'Name of the till'}).fill('Caixa 2');
  await button(page, 'Issue key').click();
  await page.getByRole('code').waitFor();
  await check(page, 'counter keys');
  await button(page, 'Revoke').first().click();
  await check(page, 'revoke key');
};

const visitCounter = async (page) => {
  const enter = async (label, text) => {
    await page.getByLabel(label, {exact: true}).fill(text);
    await page.keyboard.press('Enter');
  };
  await page.getByLabel('Counter key').waitFor();
  await check(page, 'counter key');
  await enter('Counter key', DEMO_COUNTER_KEY);
  await enter('Card number', '7000123456780003');
  await page.getByText('Membership inactive').waitFor();
  await check(page, 'inactive card');
  await enter('Card number', '7000123456780001');
  await page.getByText('Valid card', {exact: true}).waitFor();
  await page.getByLabel('Medicine', {exact: true}).fill('lipanor');
  await page.getByRole('option', {name: /Lipanor/}).click();
  await page.getByLabel('Medicine', {exact: true}).fill('losartana');
  await page.getByRole('listbox').waitFor();
  await page.keyboard.press('ArrowDown');
  await check(page, 'sale');
  await page.keyboard.press('F9');
  await page.getByText(/^Charge R\$/).waitFor();
  await check(page, 'receipt');
  await checkDialog(page, 'Reverse');
  await checkDialog(page, 'Disconnect');
};

test('axe finds no serious fault on any page or dialog of the console and the counter', async ({
  open,
  server,
}) => {
  test.slow();
  await server.advance(55 * MINUTE);
  const tour = async (page, ...visits) => {
    for (const visit of visits) {
      await test.step(visit.name, () => visit(page, server));
    }
    await page.close();
  };
  const as = (role) => openConsole({open, server}, role, STILL);

  const nurse = await open('/console/', STILL);
  await button(nurse, 'Sign in').click();
  await check(nurse, 'sign-in');
  await signInAtConsole(nurse, server.url, 'nurse');
  await tour(nurse, visitQueue, visitRecord);
  await tour(await as('psychologist'), visitPsychology);
  await tour(await as('editor'), visitContent);
  await tour(await as('admin'), visitMembers, visitCatalogue);
  await tour(await open('/counter/', STILL), visitCounter);
});
