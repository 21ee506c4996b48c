// npm runs this for a git install, but also in a checkout after `npm ci` and
// before every `npx telehealth`. Only the first of these needs the pages built.
import {realpathSync} from 'node:fs';
import {markPackagesInstalled} from './install.js';
import {root, run} from './shell.js';

const {npm_command, npm_config_local_prefix, NODE_ENV} = process.env;

if (realpathSync(npm_config_local_prefix) !== root) {
  await run('node', ['scripts/run.js', 'build']);
} else if (
  ['ci', 'install'].includes(npm_command) &&
  // npm's sign that it left the dev dependencies out.
  NODE_ENV !== 'production'
) {
  await markPackagesInstalled();
}
