import {Problem} from '@telehealth/rules/problems';
import iconv from 'iconv-lite';
import {chardet} from 'jschardet';
import Papa from 'papaparse';

const SEPARATORS = [';', ',', '\t', '|'];
// What Excel writes in Brazil.
const ENCODINGS = ['cp1252', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le'];

const decode = (bytes) => {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  if (!encoding) {
    throw new Problem('import_unreadable');
  }
  // iconv drops a byte-order mark by itself, and has no name for one.
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
};

// The file as read with each separator. Title rows mislead a guess from the
// first lines, so the caller takes the table in which it finds its headings.
export const openCsv = (bytes) => {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  return SEPARATORS.map((delimiter) => ({
    isText: true,
    scan: (onRow) => {
      let number = 0;
      Papa.parse(text, {
        delimiter,
        newline: '\n',
        // Its fast mode would split the whole text before the first row.
        fastMode: false,
        step: ({data, errors, meta}, parser) => {
          const row = {
            number: ++number,
            cells: data,
            // A stray quote is harmless unless it swallowed the next lines.
            broken:
              errors.length > 0 && data.some((cell) => cell.includes('\n')),
          };
          if (onRow(row, meta.cursor / text.length) === false) {
            parser.abort();
          }
        },
      });
    },
  }));
};
