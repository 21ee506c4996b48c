import {expect, test} from './fixtures.js';
import {openConsole, photoFile} from './support/console.js';

const TITLE = 'Água <b>todo dia</b>';
const BODY = 'Beba água.\n\n<img src=x onerror=alert(1)> **fica como texto**';

// A short MP4 from the browser's stand-in camera.
const recordVideo = async (page) => {
  const bytes = await page.evaluate(async () => {
    const camera = await navigator.mediaDevices.getUserMedia({
      video: {width: 320, height: 180},
    });
    const recorder = new MediaRecorder(camera, {mimeType: 'video/mp4'});
    const recorded = new Promise(
      (resolve) => (recorder.ondataavailable = resolve),
    );
    recorder.onstart = () => setTimeout(() => recorder.stop(), 500);
    recorder.start();
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
  });
  return {name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes)};
};

test('an editor writes, previews, publishes and unpublishes an item', async ({
  open,
  server,
}) => {
  const member = await server.as('member');
  const inFeed = async () =>
    (await member.get('/api/news')).items.find(({title}) => title === TITLE);
  const page = await openConsole({open, server}, 'editor');
  const button = (name) => page.getByRole('button', {name, exact: true});
  const upload = (file) => page.locator('input[type=file]').setInputFiles(file);

  await button('Write an item').click();
  await page.getByRole('textbox', {name: 'Title'}).fill(TITLE);
  await page.getByRole('textbox', {name: 'Text'}).fill(BODY);
  await button('Save').click();
  await expect(page.getByText('Fill in this field')).toHaveCount(2);
  await page.getByLabel('Category').selectOption('Nutrition');
  await page.getByLabel('Written by').selectOption('Nutritionist');
  await upload({
    name: 'notes.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not a picture'),
  });
  await expect(page.getByText('or an MP4 video')).toBeVisible();
  await upload(await photoFile());
  await page.getByLabel('Description for').fill('Um copo de água');

  // What was typed outlives a reload.
  await page.reload();
  const preview = page.getByRole('region', {name: 'Preview'});
  await expect(preview.getByRole('heading')).toHaveText(TITLE);
  await expect(preview).toContainText('<img src=x onerror=alert(1)>');
  await expect(
    preview.getByRole('img', {name: 'Um copo de água'}),
  ).toHaveJSProperty('naturalWidth', 90);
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

  await expect(button(`Unpublish: ${TITLE}`)).toBeVisible();
  await button(`Edit: ${TITLE}`).click();
  await upload(await recordVideo(page));
  await expect(preview.locator('video')).toHaveJSProperty('videoWidth', 320);
  await button('Save').click();
  await expect(page.getByRole('row', {name: TITLE})).toContainText('Video');
  await button(`Edit: ${TITLE}`).click();
  await expect(preview.locator('video')).toHaveJSProperty('videoWidth', 320);
});
