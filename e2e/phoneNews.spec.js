import {expect, test} from './fixtures.js';
import {
  button,
  goBack,
  openPhone,
  openTab,
  shownText,
} from './support/phone.js';

const recordClip = async () => {
  const canvas = document.createElement('canvas');
  const recorder = new MediaRecorder(canvas.captureStream(), {
    mimeType: 'video/mp4',
  });
  const recorded = new Promise(
    (resolve) => (recorder.ondataavailable = resolve),
  );
  recorder.start();
  for (let frame = 0; frame < 30; frame++) {
    canvas.getContext('2d').fillRect(frame * 10, 0, 5, 150);
    await new Promise(requestAnimationFrame);
  }
  recorder.stop();
  return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
};

test('Home shows the latest three, and the feed filters and plays a video', async ({
  open,
  server,
}) => {
  const page = await openPhone(open);
  const cards = page.getByRole('button', {
    name: /^(Tips|Questions|Nutrition|Exercise)/,
  });
  await expect(cards).toHaveCount(3);
  await cards.first().click();
  await expect(
    page.getByRole('img', {name: /coração/}).last(),
  ).toHaveJSProperty('naturalWidth', 800);
  await goBack(page);

  const editor = await server.as('editor');
  const clip = new Blob([Uint8Array.from(await page.evaluate(recordClip))]);
  const {mediaId} = await editor.upload('/api/editor/media', {}, clip);
  const {id} = await editor.post('/api/editor/news', {
    title: 'Stretch at your desk',
    category: 'exercise',
    authorRole: 'physical_educator',
    body: '<b>Slowly</b>',
    mediaId,
  });
  await editor.put(`/api/editor/news/${id}/published`, {published: true});

  await openTab(page, 'More');
  await button(page, 'News').click();
  await expect(cards).toHaveCount(5);
  await page.getByRole('radio', {name: 'Exercise'}).click();
  await expect(cards).toHaveCount(2);
  await cards.first().click();
  await expect(shownText(page, '<b>Slowly</b>')).toBeVisible();
  await button(page, 'Watch the video').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
});
