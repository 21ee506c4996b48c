import path from 'node:path/posix';
import {Problem} from '@telehealth/rules/problems';
import {Parser, decode} from 'saxen';
import ssf from 'ssf';
import yauzl from 'yauzl';
import {dateOfSerial} from './cells.js';

// Sheets are streamed: loaded whole, a month's price list takes over 440 MB.
const MAX_PART_BYTES = 1024 ** 3;
const MAX_COLUMNS = 16_384;
const DAYS_FROM_1900_TO_1904 = 1462;

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

const unescape = (text) =>
  decode(text).replace(/_x([\dA-F]{4})_/g, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );

// `open(name, attributes())` and `close(name, text)` are called for each element.
const walk = async ({zip, entries}, name, {open, close, afterChunk}) => {
  const entry = entries.get(name);
  if (!entry) {
    return;
  }
  if (entry.uncompressedSize > MAX_PART_BYTES) {
    throw new Problem('import_too_heavy');
  }
  let text = '';
  let length = 0;
  const parser = new Parser();
  parser.on('openTag', (tag, attributes) => {
    text = '';
    open?.(withoutPrefix(tag), attributes);
  });
  parser.on('text', (piece) => (text += piece));
  parser.on('closeTag', (tag) => close?.(withoutPrefix(tag), text));
  for await (const chunk of (
    await zip.openReadStreamPromise(entry)
  ).setEncoding('utf8')) {
    parser.write(chunk);
    length += chunk.length;
    if (afterChunk?.(length / entry.uncompressedSize) === false) {
      return;
    }
  }
  parser.end();
};

const elementsOf = async (book, name) => {
  const elements = [];
  await walk(book, name, {
    open: (tag, attributes) => elements.push({...attributes(), tag}),
  });
  return elements;
};

const readStrings = async (book, name) => {
  const strings = [];
  let pieces = '';
  await walk(book, name, {
    close: (tag, text) => {
      if (tag === 't') {
        pieces += unescape(text);
      } else if (tag === 'si') {
        strings.push(pieces);
        pieces = '';
      }
    },
  });
  return strings;
};

// For each cell style, what a number in that style stands for.
const readStyles = async (book, name, is1904) => {
  const elements = await elementsOf(book, name);
  const formats = {...ssf.get_table()};
  elements
    .filter(({tag}) => tag === 'numFmt')
    .forEach(
      ({numFmtId, formatCode}) => (formats[numFmtId] = decode(formatCode)),
    );
  return elements
    .slice(elements.findIndex(({tag}) => tag === 'cellXfs'))
    .filter(({tag}) => tag === 'xf')
    .map(({numFmtId}) => {
      const format = formats[numFmtId] ?? '';
      if (ssf.is_date(format)) {
        return (serial) =>
          dateOfSerial(serial + (is1904 ? DAYS_FROM_1900_TO_1904 : 0));
      }
      if (/(?<!["\\])%/.test(format)) {
        return (share) => `${Number((share * 100).toPrecision(15))}%`;
      }
      return /^0{2,15}$/.test(format)
        ? (code) => (code < 1e15 ? ssf.format(format, code) : code)
        : null;
    });
};

const columnIndex = (reference) => {
  let index = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) {
    index = index * 26 + reference.charCodeAt(at) - 64;
  }
  return index - 1;
};

const valueOf = ({t: type = 'n', s: style}, text, {strings, styles}) => {
  switch (type) {
    case 's':
      return strings[text];
    case 'b':
      return text === '1' ? 'true' : 'false';
    case 'd':
      return new Date(`${text.slice(0, 10)}T00:00Z`);
    case 'n':
      return styles[style]?.(Number(text)) ?? Number(text);
    default:
      return unescape(text);
  }
};

const scanSheet = (book, name, onRow) => {
  let row = {number: 0};
  let cell;
  let column;
  let content;
  let progress = 0;
  let wanted = true;
  return walk(book, name, {
    open: (tag, attributes) => {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnIndex(cell.r) : column + 1;
        content = '';
      } else if (tag === 'row') {
        row = {number: Number(attributes().r ?? row.number + 1), cells: []};
        column = -1;
      }
    },
    close: (tag, text) => {
      if (tag === 'v' || tag === 't') {
        content += text;
      } else if (tag === 'c' && content && column < MAX_COLUMNS) {
        row.cells[column] = valueOf(cell, content, book);
      } else if (tag === 'row') {
        wanted &&= onRow(row, progress) !== false;
      }
    },
    afterChunk: (share) => {
      progress = share;
      return wanted;
    },
  });
};

// One table for each visible sheet. Cells are strings, numbers and Dates.
export const openXlsx = async (bytes) => {
  const zip = await yauzl.fromBufferPromise(bytes);
  const book = {zip, entries: new Map()};
  for await (const entry of zip.eachEntry()) {
    book.entries.set(entry.fileName, entry);
  }
  const workbook = await elementsOf(book, 'xl/workbook.xml');
  const links = await elementsOf(book, 'xl/_rels/workbook.xml.rels');
  const partOf = (matches) =>
    path.resolve('/xl', links.find(matches)?.Target ?? '').slice(1);
  const is1904 = workbook.some(({date1904}) =>
    ['1', 'true'].includes(date1904),
  );

  book.strings = await readStrings(
    book,
    partOf(({Type}) => Type?.endsWith('/sharedStrings')),
  );
  book.styles = await readStyles(
    book,
    partOf(({Type}) => Type?.endsWith('/styles')),
    is1904,
  );
  return workbook
    .filter(
      ({tag, state = 'visible'}) => tag === 'sheet' && state === 'visible',
    )
    .map((sheet) => ({
      sheet: decode(sheet.name),
      scan: (onRow) =>
        scanSheet(
          book,
          partOf(({Id}) => Id === sheet['r:id']),
          onRow,
        ),
    }));
};
