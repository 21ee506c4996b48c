import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

// Every module in a folder, in name order.
export const importFolder = async (...segments) => {
  const folder = path.join(...segments);
  const names = (await readdir(folder))
    .filter((name) => !name.endsWith('.test.js'))
    .sort();
  return Promise.all(
    names.map((name) => import(pathToFileURL(path.join(folder, name)))),
  );
};
