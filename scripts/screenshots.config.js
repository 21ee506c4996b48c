import e2e from '../playwright.config.js';

export default {...e2e, testDir: '.', testMatch: 'screenshots.js'};
