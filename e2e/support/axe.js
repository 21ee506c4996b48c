import AxeBuilder from '@axe-core/playwright';
import {expect} from '../fixtures.js';

// Soft, so that one run lists the faults of every screen.
export const expectAccessible = async (page, name) => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  const serious = violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(serious, name).toEqual([]);
};
