import {expect} from '../fixtures.js';
import {expectAccessible} from './axe.js';
import {button} from './console.js';

// The steps of a tour of the console that never touches the mouse.

export const dialog = (page) => page.getByRole('dialog').last();

export const use = (control, key = 'Enter') => control.press(key);

export const push = (within, name) => use(button(within, name).first());

export const follow = (page, name) =>
  use(page.getByRole('link', {name}).first());

export const openTab = (page, name) => use(page.getByRole('tab', {name}));

// Scans the open dialog, or else `within`: the bar is the same on most screens.
// Whatever led here must have left the focus somewhere.
export const check = async (page, name, within = 'main') => {
  await page.waitForFunction(
    () =>
      document.activeElement !== document.body &&
      !document.querySelector('[aria-label=Loading], [data-loading]'),
  );
  const covered = await dialog(page).isVisible();
  await expectAccessible(page, name, covered ? '[role=dialog]' : within);
};

// Escape must close the dialog and bring the focus back to `opener`.
export const checkAndEscape = async (page, name, opener) => {
  await dialog(page).waitFor();
  await check(page, name);
  await page.locator('[role=dialog]:focus-within').waitFor();
  await page.keyboard.press('Escape');
  await expect(opener, name).toBeFocused();
};

export const checkDialog = async (page, name, role = 'button') => {
  await page.getByRole('dialog').waitFor({state: 'detached'});
  const opener = page.getByRole(role, {name}).first();
  await use(opener, 'Space');
  await checkAndEscape(page, name, opener);
};

export const checkMenu = async (page, name, item) => {
  await push(page, name);
  await page.getByRole('menuitem', {name: item}).waitFor();
  await check(page, `menu of ${name}`, '[role=menu]');
  await use(page.getByRole('menuitem', {name: item}));
};
