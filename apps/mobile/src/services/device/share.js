import {removeFile, writeText} from './files';
import {openShareSheet} from './shareSheet';

const GENERATED = 'generated';
// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_NAME = 60;

// Members' own titles become file names; the extension is at the end.
const safeFileName = (name) =>
  [...name.replace(/[\s/\\:*?"<>|%#]+/g, ' ').replace(/^[. ]+(?=.*\.)/, '')]
    .filter((_, index, all) => index < LONGEST_NAME || index >= all.length - 5)
    .join('');

export const shareFile = (name, {shownName, type}) =>
  openShareSheet(name, {shownName: safeFileName(shownName), type});

export const shareText = async (text, options) => {
  await writeText(GENERATED, text);
  try {
    await shareFile(GENERATED, options);
  } finally {
    await removeFile(GENERATED);
  }
};
