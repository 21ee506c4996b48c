import {createHash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {root} from './shell.js';

export const filesUnder = (entry) =>
  statSync(entry).isDirectory()
    ? readdirSync(entry)
        .sort()
        .flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

const stampOf = (folder) => path.join(root, folder, '.inputs');

export const isMade = (folder) => existsSync(stampOf(folder));

// Runs `make` unless `folder` was last made from these same inputs.
export const remakeIfChanged = async (folder, inputs, make) => {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) =>
    filesUnder(path.join(root, input)),
  )) {
    if (!file.endsWith('.test.js')) {
      hash.update(path.relative(root, file)).update(readFileSync(file));
    }
  }
  const digest = hash.digest('hex');
  const stamp = stampOf(folder);
  if (!isMade(folder) || readFileSync(stamp, 'utf8') !== digest) {
    await make();
    writeFileSync(stamp, digest);
  }
};
