import {test as base, expect} from '@playwright/test';
import {dropIdleDatabases} from '../apps/server/testing/lentDatabase.js';
import {startStandIn} from '../apps/server/testing/standIn.js';

const PHONE = {viewport: {width: 360, height: 640}, hasTouch: true};
const DESKTOP = {viewport: {width: 1366, height: 768}};

export const test = base.extend({
  serverOptions: [{}, {option: true}],

  // A worker is ended without waiting for its timers.
  tidyDatabases: [
    ({}, use) => use().then(dropIdleDatabases),
    {scope: 'worker', auto: true},
  ],

  server: async ({serverOptions}, use) => {
    const server = await startStandIn(serverOptions);
    await use(server);
    await server.stop();
  },

  // `open('/app/')`, '/console/' or '/counter/' gives a page in a browser profile
  // of its own. `before(page)` runs ahead of loading; the rest are Playwright's
  // context options. An uncaught error in any page fails the test.
  open: async ({browser, server}, use) => {
    const contexts = [];
    const errors = [];
    await use(async (path, {before, ...options} = {}) => {
      const context = await browser.newContext({
        ...(path.startsWith('/app') ? PHONE : DESKTOP),
        baseURL: server.url,
        locale: 'en-US',
        reducedMotion: 'reduce',
        timezoneId: 'America/Sao_Paulo',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) =>
        errors.push(error.stack ?? error.message),
      );
      await before?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export {expect};
