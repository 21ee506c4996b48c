import {Problem} from './problems.js';
import {DOCUMENT_MAX_BYTES} from './schemas/documents.js';

export const DOCUMENT_MAX_MEGABYTES = DOCUMENT_MAX_BYTES / 1024 ** 2;

const FORMATS = [
  {mime: 'image/jpeg', extension: 'jpg', signature: '\xff\xd8\xff'},
  {mime: 'image/png', extension: 'png', signature: '\x89PNG\r\n\x1a\n'},
  {mime: 'application/pdf', extension: 'pdf', signature: '%PDF'},
];

export const extensionOf = ({mime}) =>
  FORMATS.find((format) => format.mime === mime).extension;

// The server's verdict on a file, reached with no network: its type, or a Problem.
export const checkDocumentFile = ({sizeBytes, leadingBytes}) => {
  if (sizeBytes > DOCUMENT_MAX_BYTES) {
    throw new Problem('file_too_large', {
      details: {megabytes: DOCUMENT_MAX_MEGABYTES},
    });
  }
  const start = String.fromCharCode(...leadingBytes);
  const format = FORMATS.find(({signature}) => start.startsWith(signature));
  if (!format) {
    throw new Problem('document_type');
  }
  return format.mime;
};
