import {readFile} from 'node:fs/promises';
import {expect, test} from './fixtures.js';
import {
  button,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  photoOf,
  pickFile,
  shownText,
} from './support/phone.js';

test.beforeEach(async ({server}) => {
  const member = await server.as('member');
  for (const {id} of (await member.get('/api/documents')).items) {
    await member.delete(`/api/documents/${id}`);
  }
});

const openDocuments = async (page) => {
  await openTab(page, 'My Health');
  await openRow(page, 'Prescriptions and certificates');
};

const expectPhoto = (page, name) =>
  expect(page.getByRole('img', {name, exact: true}).last()).toHaveJSProperty(
    'naturalWidth',
    600,
  );

test('a prescription added offline survives a restart and uploads once @check-06', async ({
  open,
  server,
}) => {
  const file = await photoOf(600);
  const page = await openPhone(open);
  await openDocuments(page);
  await expect(shownText(page, 'No documents yet')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Add document').click();
  await pickFile(page, 'Photos', file);
  await field(page, 'Title').fill('Losartan');
  await field(page, 'Issuer').fill('Dr. Lima');
  await button(page, 'Save').click();
  const row = page.getByRole('button', {name: /Losartan/});
  await expect(row).toContainText('not synced');

  await page.reload();
  await openDocuments(page);
  await expect(row).toContainText('not synced');
  await page.unrouteAll();
  await expect(row).not.toContainText('not synced', {timeout: 30_000});

  const {items} = await (await server.as('member')).get('/api/documents');
  expect(items).toMatchObject([
    {
      kind: 'prescription',
      title: 'Losartan',
      issuer: 'Dr. Lima',
      sizeBytes: file.buffer.length,
    },
  ]);
});

test('a 12 MB PDF is rejected with a size message @check-07', async ({
  open,
}) => {
  const page = await openPhone(open);
  await openDocuments(page);
  await button(page, 'Add document').click();
  await pickFile(page, 'File', {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.concat([Buffer.from('%PDF-1.7\n')], 12 * 1024 ** 2),
  });
  await expect(page.getByRole('alert')).toContainText(
    'The file is larger than the 10 MB limit',
  );
  await expect(shownText(page, 'scan.pdf')).toHaveCount(0);
});

test('a stored document is renamed, opened offline, shared and deleted', async ({
  open,
  server,
}) => {
  const {buffer} = await photoOf(600);
  const member = await server.as('member');
  await member.upload(
    '/api/documents',
    {kind: 'certificate', title: 'Note', issuedOn: '2026-11-03'},
    new Blob([buffer]),
  );
  const page = await openPhone(open);
  await openDocuments(page);
  await page.getByRole('button', {name: /Note/}).click();
  await expectPhoto(page, 'Note');
  await button(page, 'Rename').click();
  await field(page, 'Title').fill('Sick note');
  await button(page, 'Save').click();
  await expectPhoto(page, 'Sick note');
  await goBack(page);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await openDocuments(page);
  await page.getByRole('button', {name: /Sick note/}).click();
  await expectPhoto(page, 'Sick note');
  const sharing = page.waitForEvent('download');
  await button(page, 'Share').click();
  const shared = await sharing;
  expect(shared.suggestedFilename()).toBe('Sick note.jpg');
  expect(await readFile(await shared.path())).toEqual(buffer);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(shownText(page, 'No documents yet')).toBeVisible();
  await page.unrouteAll();
  await expect
    .poll(async () => (await member.get('/api/documents')).items, {
      timeout: 30_000,
    })
    .toEqual([]);
});
