import {run} from './shell.js';
import {remakeIfChanged} from './stamps.js';

const SHARED = [
  'package-lock.json',
  'packages/rules/src',
  'packages/client/src',
];

const buildApp = (folder, sources, command, args) =>
  remakeIfChanged(
    `${folder}/dist`,
    [...SHARED, ...sources.map((source) => `${folder}/${source}`)],
    () => run(command, args, {cwd: folder}),
  );

export const buildConsole = () =>
  buildApp('apps/console', ['src', 'vite.config.js'], 'vite', [
    'build',
    '--logLevel',
    'warn',
  ]);

export const buildPreview = () =>
  buildApp('apps/mobile', ['src', 'App.js', 'index.js', 'app.json'], 'expo', [
    'export',
    '-p',
    'web',
  ]);
