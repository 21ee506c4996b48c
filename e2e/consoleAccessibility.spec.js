import {MINUTE} from '@telehealth/rules/dates';
import {expect, test} from './fixtures.js';
import {
  button,
  connectMember,
  messageBox,
  openConsole,
  photoFile,
  queueRow,
  reply,
  sessionRequest,
} from './support/console.js';
import {
  check,
  checkAndEscape,
  checkDialog,
  checkMenu,
  dialog,
  follow,
  openTab,
  push,
  use,
} from './support/consoleTour.js';
import {chooseImportFile} from './support/imports.js';

// A Monday, 08:00 in São Paulo: an hour before Maria's booked session.
test.use({serverOptions: {now: '2030-03-04T11:00:00Z'}});

const PRICE_LIST = `SUBSTÂNCIA;PRODUTO;APRESENTAÇÃO;PMC 17%;PMC 18%
CARVEDILOL;CARDIVELA;25 MG COM CT BL AL PLAS INC X 30;79,00;80,00`;

const visitChats = async (page) => {
  await page.getByText('You are off duty').waitFor();
  await check(page, 'off duty', 'html');
  await push(page, 'Go on duty');
  await page.getByText('No colleague is on duty').waitFor();
  await use(queueRow(page, 'To call back', 'Antônio'));
  await push(page, 'Sign and log call');
  await check(page, 'call-back');

  await use(queueRow(page, 'Waiting for chat', 'Beatriz'));
  await expect(page.getByRole('heading', {name: 'Beatriz'})).toBeFocused();
  await push(page, 'Take chat');
  await expect(messageBox(page)).toBeFocused();
  await page.locator('input[type=file]').setInputFiles(await photoFile());
  await reply(page, 'Veja o guia');
  await page.getByText('sending').waitFor({state: 'detached'});
  await checkDialog(page, 'Enlarge the photo');
  await checkDialog(page, 'On duty', 'switch');
  await page.context().setOffline(true);
  await reply(page, 'Ainda está aí?');
  await push(page, 'Close chat');
  await check(page, 'chat, offline', 'html');
  await push(page, 'Discard');
  await page.context().setOffline(false);
  await checkMenu(page, 'Hand over', 'Back to the Queue');
  await page.getByText('Take the next contact, or open').waitFor();
  await check(page, 'on duty, with a notice', 'html');
};

const visitCall = async (page, server) => {
  const luiza = await connectMember(server, 'member2');
  const call = await luiza.post('/api/calls', {kind: 'care'});
  await use(queueRow(page, 'Waiting for video', luiza.name));
  await check(page, 'waiting call');
  await push(page, 'Accept call');
  await page.getByText('Ringing…').waitFor();
  await luiza.post(`/api/calls/${call.id}/join`);
  await page.getByLabel('Your camera').waitFor();
  await check(page, 'call');
  await checkDialog(page, 'Confirm photo ID');
  await follow(page, 'Member record');
  await page.getByText('Find a member').waitFor();
  await check(page, 'member search, under a call', 'html');
  await push(page, 'Hang up');
  await follow(page, /^Queue/);
  await use(queueRow(page, 'Summaries to write', luiza.name));
  await check(page, 'wrap-up');
};

const visitRecord = async (page, server) => {
  await (
    await server.as('member')
  ).upload(
    '/api/documents',
    {kind: 'certificate', title: 'Afastamento', issuedOn: '2030-03-01'},
    new Blob(['%PDF-1.4\n%%EOF']),
  );
  await follow(page, 'Member record');
  server.faults.failing = true;
  await page.getByRole('searchbox').fill('maria');
  await button(page, 'Try again').waitFor();
  await check(page, 'failed search');
  server.faults.failing = false;
  await push(page, 'Try again');
  await follow(page, 'Maria Aparecida Souza');
  await push(page, 'Add an addendum');
  await push(page, 'Log a phone call');
  await check(page, 'record');
  await checkDialog(page, 'Revoke login');
  await openTab(page, 'Medicines');
  await check(page, 'entries', '[role=tabpanel]');
  await checkDialog(page, 'Withdraw');
  await push(page, 'Add a medicine');
  await dialog(page).getByLabel('Name').fill('Losartana');
  await check(page, 'entry');
  await push(dialog(page), 'Cancel');
  await check(page, 'discard');
  await push(dialog(page), 'Discard');
  await expect(button(page, 'Add a medicine')).toBeFocused();
  await openTab(page, 'Documents');
  await check(page, 'documents', '[role=tabpanel]');
  await checkDialog(page, 'View: Receita');
  await checkDialog(page, 'View: Afastamento');
};

const visitAccount = async (page, server) => {
  await checkMenu(page, 'Ana Ribeiro', 'Sign out');
  await checkAndEscape(page, 'sign-out', button(page, 'Ana Ribeiro'));
  await page.keyboard.press('Enter');
  await use(page.getByRole('menuitem', {name: 'Lock the screen'}));
  await expect(page.getByLabel('Password')).toBeFocused();
  await check(page, 'lock');

  await page.request.post('/api/auth/sign-out', {
    headers: server.anonymous.authHeaders(
      await page.evaluate(() => sessionStorage.token),
    ),
  });
  await page.getByText('Your sign-in has ended').waitFor();
  // Only the demo does without the code.
  server.context.settings.demo = false;
  await page.getByLabel('E-mail').fill('nurse@example.com');
  await page.getByLabel('Password').fill('demo-password');
  await page.keyboard.press('Enter');
  await use(page.getByLabel('Authenticator code'));
  await page.getByText('Enter the code from').waitFor();
  await check(page, 'sign-in, with its code', 'html');
  server.context.settings.demo = true;
};

const visitAgenda = async (page) => {
  await follow(page, /^Agenda/);
  await sessionRequest(page, 'Beatriz').waitFor();
  await check(page, 'agenda');
  await checkDialog(page, 'Decline');
  await checkDialog(page, 'Availability');
  await push(page, 'Decline');
  await dialog(page).getByLabel('Reason').fill('Estarei em um congresso');
  await push(dialog(page), 'Decline');
  await follow(page, /Beatriz.*Cancelled/);
  await page.getByText('Cancelled by you').waitFor();
  await check(page, 'cancelled session');
  await follow(page, /^Queue/);
  await use(queueRow(page, 'Next sessions', 'Maria'));
  await push(page, 'Enter the room');
  await messageBox(page).waitFor();
  await check(page, 'booked session, with earlier ones');
  await checkDialog(page, 'Book the next session');
};

const visitTalkNow = async (page, server) => {
  await follow(page, /^Queue/);
  await push(page, 'Go on duty');
  const antonio = await connectMember(server, 'member3');
  const call = await antonio.post('/api/calls', {kind: 'psychology'});
  await antonio.socket.say(call.threadId, 'Não estou bem');
  await use(queueRow(page, 'Waiting for chat', antonio.name));
  await check(page, 'sealed chat');
  await page.keyboard.press('Alt+Enter');
  await page.getByText('Ringing…').waitFor();
  await antonio.post(`/api/calls/${call.id}/join`);
  await page.getByLabel('Private notes').waitFor();
  await check(page, 'session call');
  await push(page, 'Hang up');
  await page.getByLabel('Safety note').waitFor();
  await push(page, 'Record consent');
  await push(page, 'Add');
  await openTab(page, 'Safety plan');
  await check(page, 'session wrap-up, with its forms');
};

const blockContentPage = (page) =>
  page.route('**/ContentPage-*.js', (route) => route.abort());

const visitContent = async (page) => {
  await button(page, 'Reload the page').focus();
  await check(page, 'page that failed to load');
  await page.unrouteAll();
  await page.keyboard.press('Enter');
  await checkDialog(page, 'Edit:');
  await check(page, 'content');
};

const visitMembers = async (page, server) => {
  await page.getByRole('table').waitFor();
  await check(page, 'members');
  await checkDialog(page, 'Edit Maria');
  const changeStatus = 'Change the status of Luíza';
  await checkMenu(page, changeStatus, 'Suspend');
  await checkAndEscape(page, 'status', button(page, changeStatus));
  await checkDialog(page, 'Import');
  await (await server.as('member4')).post('/api/me/deletion-request');
  await openTab(page, 'Deletion requests');
  await checkDialog(page, 'Delete account');
  await check(page, 'deletion requests');
  await openTab(page, 'History');
  await check(page, 'member history');
};

const visitMedicines = async (page) => {
  await follow(page, /^Catalogue/);
  await page.getByRole('searchbox', {name: 'ingredient'}).fill('losartanna');
  await page.getByText('These are near matches').waitFor();
  await check(page, 'medicines');
  await checkDialog(page, 'Edit:');
  await chooseImportFile(page, PRICE_LIST);
  await page.getByText('The file has several columns').waitFor();

  await checkAndEscape(page, 'price list', button(page, 'Import').first());
  await push(page, 'Bulk discount');
  await use(dialog(page).getByPlaceholder('Type to search'), 'ArrowDown');
  await page.getByRole('listbox').getByRole('option').first().waitFor();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await dialog(page).getByLabel('New discount').fill('33');
  await check(page, 'bulk discount');
  await push(page, 'Preview');
  await dialog(page).getByRole('table').waitFor();
  await check(page, 'bulk preview');
  await push(page, 'Apply discount');
  await expect(button(page, 'Bulk discount')).toBeFocused();
  await checkDialog(page, 'History');
};

const visitPharmacies = async (page) => {
  await openTab(page, 'Pharmacies');
  await page.getByRole('searchbox', {name: 'CNPJ'}).fill('ipe amarelo');
  await page.getByText('1 result', {exact: true}).waitFor();
  await check(page, 'pharmacies');
  await checkDialog(page, 'Edit Farmácia Ipê');
  await checkDialog(page, 'Ipê Amarelo', 'switch');
  await push(page, 'Counter keys of Farmácia Ipê');
  await page.getByRole('textbox', {name: 'Name of the till'}).fill('Caixa 2');
  await page.keyboard.press('Enter');
  await page.getByRole('code').waitFor();
  await check(page, 'counter keys');
  await push(page, 'Revoke');
  await checkAndEscape(page, 'revoke key', button(page, 'Revoke').first());
};

// States that take long to reach are scanned by the journeys that reach them.
test('every page and dialog of the console works by keyboard and passes axe', async ({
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
  const as = async (role, before) => {
    const page = await openConsole({open, server}, role, {before});
    await page.keyboard.press('Tab');
    return page;
  };

  await tour(
    await as('nurse'),
    visitChats,
    visitCall,
    visitRecord,
    visitAccount,
  );
  await tour(await as('psychologist'), visitAgenda, visitTalkNow);
  await tour(await as('editor', blockContentPage), visitContent);
  await tour(await as('admin'), visitMembers, visitMedicines, visitPharmacies);
});
