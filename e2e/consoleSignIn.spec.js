import {MINUTE} from '@telehealth/rules/dates';
import {addStaff} from '../apps/server/src/modules/accounts/staff.js';
import {expect, test} from './fixtures.js';
import {openConsoleOnDuty} from './support/calls.js';
import {button} from './support/console.js';

test('sign-in turns members away, asks staff for their code, and shows only their pages', async ({
  open,
  server,
}) => {
  const page = await open('/console/#/record', {locale: 'pt-BR'});
  const signIn = async (email, password) => {
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Senha').fill(password);
    await button(page, 'Entrar').click();
  };
  await signIn('member@example.com', 'demo-password');
  await expect(page.getByRole('alert')).toHaveText(
    'Você não tem acesso a isto',
  );

  // Only the demo does without the code.
  server.context.settings.demo = false;
  const {totp, password} = await addStaff(server.context, {
    name: 'Rita Lopes',
    email: 'rita@example.com',
    role: 'editor',
  });
  await signIn(' Rita@Example.com ', password);
  const code = page.getByLabel('Código do autenticador');
  await code.press('Enter');
  await expect(page.getByText('Digite o código do seu')).toBeVisible();
  await code.fill(totp.generate({timestamp: 0}));
  await code.press('Enter');
  await expect(
    page.getByText('Este código está errado ou venceu'),
  ).toBeVisible();
  await code.fill(totp.generate());
  await code.press('Enter');
  await expect(
    page.getByRole('navigation', {name: 'Páginas'}).getByRole('link'),
  ).toHaveText(['Conteúdo']);
  await expect(page).toHaveURL(/#\/content$/);
});

test('idleness locks the views, while duty and the sound carry on', async ({
  open,
  server,
}) => {
  const before = async (page) => {
    await page.clock.install();
    await page.addInitScript(() => {
      const {start} = OscillatorNode.prototype;
      window.notesPlayed = 0;
      OscillatorNode.prototype.start = function (when) {
        window.notesPlayed += 1;
        start.call(this, when);
      };
    });
  };
  const page = await openConsoleOnDuty({open, server}, 'nurse', {before});
  await page.getByRole('link', {name: 'Beatriz'}).click();
  await page.getByRole('link', {name: 'Open record'}).click();
  await button(page, 'Revoke login').click();
  await page.clock.fastForward(15 * MINUTE);
  await expect(page.getByText('Screen locked')).toBeVisible();
  await expect(page.getByText('Beatriz').filter({visible: true})).toHaveCount(
    0,
  );

  await page.reload();
  await page.getByLabel('Password').click();
  await page.getByLabel('Password').fill('not-the-password');
  await button(page, 'Unlock').click();
  await expect(page.getByText('The password is wrong')).toBeVisible();
  const maria = await server.as('member');
  await maria.post('/api/calls', {kind: 'care'});
  await expect
    .poll(() => page.evaluate(() => window.notesPlayed))
    .toBeGreaterThan(0);
  expect(await maria.get('/api/availability')).toMatchObject({care: true});

  await page.getByLabel('Password').fill('demo-password');
  await button(page, 'Unlock').click();
  await expect(page.getByRole('heading', {name: 'Beatriz'})).toBeVisible();
});
