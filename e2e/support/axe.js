import AxeBuilder from '@axe-core/playwright';
import {expect} from '../fixtures.js';

// Soft, so that one run lists the faults of every screen. `within` is a selector.
export const expectAccessible = async (page, name, within = 'html') => {
  // Loading axe again for each screen would take longer than running it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) && ';';
  const {violations} = await new AxeBuilder({page, axeSource})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .include(within)
    .analyze();
  const serious = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(serious, name).toEqual([]);
};
