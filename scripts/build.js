import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {root, run} from './shell.js';
import {filesUnder, isMade, remakeIfChanged} from './stamps.js';

const SHARED = [
  'package-lock.json',
  'packages/rules/src',
  'packages/client/src',
];
const CONSOLE = {
  name: 'the console and counter',
  folder: 'apps/console',
  sources: ['src', 'vite.config.js'],
  command: ['vite', 'build'],
};
const PREVIEW = {
  name: 'the member app’s preview',
  folder: 'apps/mobile',
  sources: [
    'src',
    'App.js',
    'index.js',
    'app.json',
    'babel.config.js',
    'metro.config.js',
  ],
  command: ['expo', 'export', '-p', 'web'],
};

const COMPRESSIBLE = /\.(js|css|ttf)$/;
// Brotli's default of 11 takes many times as long, for a few percent.
const BROTLI = {params: {[constants.BROTLI_PARAM_QUALITY]: 9}};

const compress = async (file) => {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
};

const buildApp = ({name, folder, sources, command: [program, ...args]}) =>
  remakeIfChanged(
    `${folder}/dist`,
    [...SHARED, ...sources.map((source) => `${folder}/${source}`)],
    async () => {
      console.error(`Building ${name}…`);
      await run(program, args, {cwd: folder, quiet: true});
      await Promise.all(
        filesUnder(path.join(root, folder, 'dist'))
          .filter((file) => COMPRESSIBLE.test(file))
          .map(compress),
      );
    },
  );

export const buildPreview = () => buildApp(PREVIEW);

export const build = async () => {
  await buildApp(CONSOLE);
  await buildPreview();
};

export const isBuilt = () =>
  [CONSOLE, PREVIEW].every(({folder}) => isMade(`${folder}/dist`));
