import axe from 'axe-core';
import {expect} from '../fixtures.js';

// Soft, so that one run lists the faults of every screen. `within` is a selector.
export const expectAccessible = async (page, name, within = 'html') => {
  // Loading axe again for each screen would take longer than running it.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(
    async (selector) =>
      (
        await window.axe.run(selector, {
          resultTypes: ['violations'],
          iframes: false,
        })
      ).violations,
    within,
  );
  const serious = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(serious, name).toEqual([]);
};
