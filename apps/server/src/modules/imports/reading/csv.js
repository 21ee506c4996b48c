import {Readable} from 'node:stream';
import {Problem} from '@telehealth/rules/problems';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {hasWrongAccents} from './accents.js';

const SEPARATORS = [';', ',', '\t', '|'];
// What Excel writes in Brazil: CSV, "MS-DOS", "Macintosh", and the Unicode ones.
const ENCODINGS = [
  'cp1252',
  'cp850',
  'mac-roman',
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
];
const CHUNK_BYTES = 1024 * 1024;

const encodingOf = (bytes) => {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw new Problem('import_unreadable');
  }
  // iconv drops a byte-order mark by itself, and has no name for one.
  return encoding.replace(/-sig$/i, '');
};

// The text in pieces, with every line ending as \n.
const piecesOf = function* (bytes, encoding) {
  const decoder = iconv.getDecoder(encoding);
  let endedInReturn = false;
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    const text = decoder.write(bytes.subarray(at, at + CHUNK_BYTES));
    yield text
      .slice(endedInReturn && text[0] === '\n' ? 1 : 0)
      .replace(/\r\n?/g, '\n');
    endedInReturn = text.endsWith('\r');
  }
  yield decoder.end() ?? '';
};

const scan = (bytes, encoding, delimiter, onRow) =>
  new Promise((resolve, reject) => {
    const source = Readable.from(piecesOf(bytes, encoding));
    let number = 0;
    Papa.parse(source, {
      delimiter,
      newline: '\n',
      step: ({data: cells, errors, meta}, parser) => {
        // A stray quote is harmless unless it swallowed the next lines.
        const broken =
          errors.length > 0 && cells.some((cell) => cell.includes('\n'));
        if (
          onRow(
            {number: ++number, cells, broken},
            meta.cursor / bytes.length,
          ) === false
        ) {
          source.destroy();
          parser.abort();
        }
      },
      complete: resolve,
      error: reject,
    });
  });

// The file as read with each separator. Title rows mislead a guess from the
// first lines, so the caller takes the table in which it finds its headings.
export const openCsv = (bytes) => {
  const encoding = encodingOf(bytes);
  // A code page can only be guessed, and a wrong guess spoils every row.
  if (!/^utf/i.test(encoding) && hasWrongAccents(piecesOf(bytes, encoding))) {
    throw new Problem('import_encoding');
  }
  return SEPARATORS.map((delimiter) => ({
    isText: true,
    scan: (onRow) => scan(bytes, encoding, delimiter, onRow),
    // With the wrong separator, one quoted cell can run to the end of the file.
    scanStart: (onRow) =>
      scan(bytes.subarray(0, CHUNK_BYTES), encoding, delimiter, onRow),
  }));
};
