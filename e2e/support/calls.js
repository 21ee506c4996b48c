import {expect} from '../fixtures.js';
import {goOnDuty, openConsole} from './console.js';
import {button} from './phone.js';

export const MARIA = 'Maria Aparecida Souza';

export const openConsoleOnDuty = async (...parameters) => {
  const page = await openConsole(...parameters);
  await goOnDuty(page);
  return page;
};

export const acceptDisclaimer = (phone) =>
  button(phone, 'I understand').click();

export const writeInChat = async (phone, text) => {
  await phone.getByRole('textbox', {name: 'Message'}).fill(text);
  await button(phone, 'Send').click();
};

const decodedFrames = (page) =>
  page
    .getByTestId('remote-video')
    .evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);

// Each page goes on decoding new frames from the other side.
export const expectMovingPictures = async (...pages) => {
  for (const page of pages) {
    const before = await decodedFrames(page);
    await expect.poll(() => decodedFrames(page)).toBeGreaterThan(before + 3);
  }
};
