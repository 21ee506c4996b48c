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

const filesUnder = (entry) =>
  statSync(entry).isDirectory()
    ? readdirSync(entry)
        .sort()
        .flatMap((name) => filesUnder(path.join(entry, name)))
    : [entry];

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
  const stamp = path.join(root, folder, '.inputs');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    await make();
    writeFileSync(stamp, digest);
  }
};
