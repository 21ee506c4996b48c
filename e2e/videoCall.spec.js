import {QUEUE_LIMIT_MS} from '@telehealth/rules/calls';
import {expect, test} from './fixtures.js';
import {expectAccessible} from './support/axe.js';
import {
  MARIA,
  acceptDisclaimer,
  expectMovingPictures,
  openConsoleOnDuty,
} from './support/calls.js';
import {acceptCall, signSummary} from './support/console.js';
import {button, openPhone, openTab, shownText} from './support/phone.js';

const requestVideo = async (phone) => {
  await button(phone, 'Video').click();
  await acceptDisclaimer(phone);
  await expect(shownText(phone, 'Waiting for a professional')).toBeVisible();
};

test('a video call shows both sides and ends in My record @check-08', async ({
  open,
  server,
}) => {
  const nurse = await openConsoleOnDuty({open, server}, 'nurse');
  const phone = await openPhone(open);
  await requestVideo(phone);
  await expect(shownText(phone, 'The health team is on duty')).toBeVisible();
  await acceptCall(nurse, MARIA);
  await expectMovingPictures(phone, nurse);

  await test.step('the camera can go and come back', async () => {
    const audioOnly = phone.getByRole('switch', {name: 'Audio only'});
    await audioOnly.click();
    await expect(phone.getByTestId('self-video')).toHaveCount(0);
    await audioOnly.click();
    await expectMovingPictures(phone, nurse);
  });

  await test.step('it carries on behind other screens', async () => {
    await button(phone, 'Minimise the call').click();
    await openTab(phone, 'Benefits');
    await expectMovingPictures(nurse);
    await shownText(phone, 'In a call with Ana Ribeiro').click();
    await expectMovingPictures(phone);
  });

  await test.step('it outlives a restart of the server', async () => {
    await server.restart(() => expectMovingPictures(phone, nurse));
  });

  await test.step('either side can reload', async () => {
    await phone.reload();
    await button(phone, 'Rejoin').click();
    await expectMovingPictures(phone, nurse);
    await nurse.reload();
    await expectMovingPictures(nurse, phone);
  });

  await button(phone, 'Hang up').click();
  await button(phone, 'Open My record').click();
  await expect(shownText(phone, /summary pending/i)).toBeVisible();
  await signSummary(nurse, 'Mild dizziness on standing.', 'Rise slowly.');
  await expect(shownText(phone, 'Mild dizziness on standing.')).toBeVisible();
});

test('a denied camera is explained, with Settings and chat @check-09', async ({
  open,
  server,
}) => {
  // Chromium's fake prompt grants everything, so the refusal is played here.
  const denyCamera = (page) =>
    page.addInitScript(() => {
      const {mediaDevices} = navigator;
      const ask = mediaDevices.getUserMedia.bind(mediaDevices);
      mediaDevices.getUserMedia = (wanted) =>
        wanted.video
          ? Promise.reject(new DOMException('Denied', 'NotAllowedError'))
          : ask(wanted);
    });
  const phone = await openPhone(open, {before: denyCamera});
  await button(phone, 'Video').click();
  await expect(shownText(phone, 'needs the camera to see you')).toBeVisible();
  await expect(button(phone, 'Open Settings')).toBeVisible();
  await expectAccessible(phone, 'The denied camera');
  await button(phone, 'Use the chat').click();
  await expect(shownText(phone, 'Before you chat')).toBeVisible();

  const {items} = await (await server.as('member')).get('/api/calls');
  expect(items.filter(({state}) => state === 'waiting')).toEqual([]);
});

test('the queue moves, can be left, and says when no one answered', async ({
  open,
  server,
}) => {
  const other = await server.as('member2');
  const ahead = await other.post('/api/calls', {kind: 'care'});
  const phone = await openPhone(open);
  await requestVideo(phone);
  await expect(shownText(phone, 'You are number 2 in the queue')).toBeVisible();
  await expect(shownText(phone, 'No one is on duty right now')).toBeVisible();
  await expect(button(phone, /^24h line/)).toBeVisible();
  await other.post(`/api/calls/${ahead.id}/hang-up`);
  await expect(shownText(phone, 'You are next in the queue')).toBeVisible();

  await button(phone, 'Cancel request').click();
  await button(phone, 'Video').click();
  await expect(shownText(phone, 'You are next in the queue')).toBeVisible();
  await server.advance(QUEUE_LIMIT_MS);
  await expect(shownText(phone, 'No one could answer')).toBeVisible();
  await expect(button(phone, 'SAMU 192, Ambulance')).toBeVisible();
});
