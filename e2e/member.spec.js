import {readFile} from 'node:fs/promises';
import {expect, test} from './fixtures.js';
import {
  PASSWORD,
  button,
  field,
  goBack,
  openPhone,
  openRow,
  openTab,
  shownText,
  signInOnPhone,
} from './support/phone.js';

const NEW_PASSWORD = 'ipê amarelo 71';

const firstAccess = async (page, cpf) => {
  await button(page, 'First access').click();
  await field(page, 'CPF').fill(cpf);
  await field(page, 'Birth date').pressSequentially('10051990');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Create password').click();
};

const signOut = async (page) => {
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
};

const mailedCode = async (server, count) => {
  await expect.poll(() => server.mail.length).toBe(count);
  return server.mail.at(-1).text.match(/\d{6}/)[0];
};

const expectCard = async (page, {cardNumber, cardValidUntil}) => {
  await openRow(page, 'Member card');
  await expect(
    page.getByText(cardNumber.match(/\d{4}/g).join(' ')),
  ).toBeVisible();
  await expect(
    page.getByText(cardValidUntil.split('-').reverse().join('/')),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'QR code'}).locator('svg'),
  ).toBeVisible();
};

test('first access opens Home and the right card @check-01', async ({
  open,
  server,
}) => {
  const page = await open('/app/');
  await firstAccess(page, '111.444.777-35');
  await expect(page.getByText('is not a medical consultation')).toBeVisible();
  const member = await server.as('11144477735');
  await expectCard(page, await member.get('/api/card'));
});

test('an unknown CPF is told so, and keeps what was typed @check-02', async ({
  open,
}) => {
  const page = await open('/app/');
  await firstAccess(page, '93541134780');
  await expect(
    page.getByText('No active membership found for this CPF'),
  ).toBeVisible();
  await expect(field(page, 'CPF')).toHaveValue('935.411.347-80');
  await expect(field(page, 'Birth date')).toHaveValue('10/05/1990');
});

test('the card opens from a cold start with no network @check-04', async ({
  open,
  server,
}) => {
  const card = await (await server.as('member')).get('/api/card');
  const page = await openPhone(open);
  await expectCard(page, card);

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/socket', (socket) => socket.close());
  await page.reload();
  await expectCard(page, card);
  await expect(
    page.getByRole('status').filter({hasText: 'Network unavailable'}).last(),
  ).toBeVisible();
  await expect(page.getByText(/^Last checked/)).toBeVisible();
});

test('a member confirms an e-mail, forgets the password and sets another', async ({
  open,
  server,
}) => {
  const page = await open('/app/');
  await firstAccess(page, '11144477735');
  await button(page, 'Confirm e-mail').click();
  await field(page, 'E-mail').fill('Joana@Example.com ');
  await field(page, 'Your password in this app').fill(NEW_PASSWORD);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await mailedCode(server, 1));
  await button(page, 'Confirm').click();
  await expect(page.getByText('Recovery e-mail confirmed')).toBeVisible();
  await signOut(page);

  await field(page, 'CPF or e-mail').fill('111.444.777-35');
  await button(page, 'Forgot password').click();
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await mailedCode(server, 2));
  expect(server.mail[1].to).toBe('joana@example.com');
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Save password and sign in').click();
  await signOut(page);
  await signInOnPhone(page, '11144477735');
});

test('a self-reported vaccine reaches the record and the data download', async ({
  open,
  server,
}) => {
  const page = await openPhone(open);
  await openTab(page, 'My Health');
  await openRow(page, 'My record');
  await page.getByRole('radio', {name: 'Vaccines'}).click();
  await button(page, 'Add a vaccine').click();
  await field(page, 'Vaccine').fill('Herpes-zóster');
  await field(page, 'Date').fill('2/3/2024');
  await button(page, 'Save').click();
  await button(page, 'Edit Herpes-zóster').click();
  await field(page, 'Details (optional)').fill('Segunda dose');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(shownText(page, 'Segunda dose', {exact: true})).toBeVisible();
  await goBack(page);

  await openTab(page, 'More');
  await openRow(page, 'My data');
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Herpes-zóster[^}]*2024-03-02/,
  );

  const admin = await server.as('admin');
  const requests = async () =>
    (await admin.get('/api/deletion-requests')).items.map(({cpf}) => cpf);
  await button(page, 'Request account deletion').click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Deletion requested')).toBeVisible();
  expect(await requests()).toContain('52998224725');
  await button(page, 'Withdraw the request').click();
  await expect(page.getByText('Deletion requested')).toBeHidden();
  expect(await requests()).not.toContain('52998224725');
});
