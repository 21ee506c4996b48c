import sharp from 'sharp';
import {expect, test} from './fixtures.js';
import {signInAtConsole} from './support/console.js';

const TITLE = 'Água <b>todo dia</b>';
const BODY = 'Beba água.\n\n<img src=x onerror=alert(1)> **fica como texto**';

test('an editor writes, previews, publishes and unpublishes an item', async ({
  open,
  server,
}) => {
  const member = await server.as('member');
  const inFeed = async () =>
    (await member.get('/api/news')).items.find(({title}) => title === TITLE);
  const page = await open('/console/');
  await signInAtConsole(page, server.url, 'editor');
  const button = (name) => page.getByRole('button', {name, exact: true});
  const upload = (name, buffer) =>
    page
      .locator('input[type=file]')
      .setInputFiles({name, mimeType: 'image/png', buffer});

  await button('Write an item').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(TITLE);
  await page.getByRole('textbox', {name: 'Text'}).fill(BODY);
  await button('Save').click();
  await expect(page.getByText('Fill in this field')).toHaveCount(2);
  await page.getByLabel('Category').selectOption('Nutrition');
  await page.getByLabel('Written by').selectOption('Nutritionist');
  await upload('notes.png', Buffer.from('not a picture'));
  await expect(page.getByText('or an MP4 video')).toBeVisible();
  await upload(
    'water.png',
    await sharp({
      create: {width: 64, height: 36, channels: 3, background: 'teal'},
    })
      .png()
      .toBuffer(),
  );
  await page.getByLabel('Description for').fill('Um copo de água');

  // What was typed outlives a reload.
  await page.reload();
  await button('Write an item').click();
  const preview = page.getByRole('region', {name: 'Preview'});
  await expect(preview.getByRole('heading')).toHaveText(TITLE);
  await expect(preview).toContainText('<img src=x onerror=alert(1)>');
  await expect(
    preview.getByRole('img', {name: 'Um copo de água'}),
  ).toHaveJSProperty('naturalWidth', 64);
  await button('Save').click();
  await expect(page.getByRole('row', {name: TITLE})).toContainText('Draft');
  expect(await inFeed()).toBeUndefined();

  await button(`Publish: ${TITLE}`).click();
  await expect
    .poll(inFeed)
    .toMatchObject({body: BODY, category: 'nutrition', mediaType: 'image'});
  await button(`Unpublish: ${TITLE}`).click();
  await expect.poll(inFeed).toBeUndefined();

  await expect(button(`Publish: ${TITLE}`)).toBeVisible();
  await button(`Edit: ${TITLE}`).click();
  await button('Remove').click();
  await page.getByLabel('Publish in the app').check();
  await button('Save').click();
  await expect.poll(inFeed).toMatchObject({mediaType: 'none'});
});
