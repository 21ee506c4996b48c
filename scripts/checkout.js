import {existsSync} from 'node:fs';
import path from 'node:path';
import {build, isBuilt} from './build.js';
import {installPackages} from './install.js';
import {root} from './shell.js';

// Makes what the `telehealth` command lacks in a checkout. What is there is
// left alone, even if out of date: `npm start` and `npm run build` refresh it.
export const completeCheckout = async (args) => {
  const needsPages =
    args[0] === 'demo' && !args.includes('--help') && !isBuilt();
  if (needsPages || !existsSync(path.join(root, 'node_modules'))) {
    await installPackages();
  }
  if (needsPages) {
    await build();
  }
};
