// Makes the release bundles as Gradle and Xcode do, and compiles them with Hermes.
import {mkdir, stat} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {root, run} from './shell.js';

const BYTECODE_BUDGET_MB = 11.4;
const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const app = path.join(root, 'apps/mobile');
const hermesc = path.join(
  createRequire(`${app}/`).resolve('hermes-compiler/package.json'),
  '../hermesc',
  HERMESC[process.platform],
);

const megabytes = async (file) => (await stat(file)).size / 1e6;

const bundle = async (platform) => {
  const folder = path.join(root, '.cache/bundles', platform);
  const script = path.join(folder, 'index.js');
  const bytecode = path.join(folder, 'index.hbc');
  await mkdir(folder, {recursive: true});
  await run(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--entry-file=${path.join(app, 'index.js')}`,
      `--bundle-output=${script}`,
      `--assets-dest=${folder}`,
    ],
    {cwd: app, quiet: true},
  );
  await run(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    script,
  ]);
  return {
    platform,
    script: await megabytes(script),
    bytecode: await megabytes(bytecode),
  };
};

const asked = process.argv.slice(2);
const platforms = asked.length ? asked : ['android', 'ios'];
for (const {platform, script, bytecode} of await Promise.all(
  platforms.map(bundle),
)) {
  console.log(
    `${platform}: ${script.toFixed(2)} MB of JavaScript, ${bytecode.toFixed(2)} MB of bytecode (budget ${BYTECODE_BUDGET_MB} MB)`,
  );
  if (bytecode > BYTECODE_BUDGET_MB) {
    console.error(`The ${platform} bytecode is over its budget.`);
    process.exitCode = 1;
  }
}
