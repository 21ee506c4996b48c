const starting =
  (text) =>
  (sizeBytes = 64) =>
    Buffer.concat([Buffer.from(text, 'latin1')], sizeBytes);

// Only the leading bytes are real.
export const jpegBytes = starting('\xff\xd8\xff\xe0');
export const pdfBytes = starting('%PDF-1.7\n');
export const heicBytes = starting('\0\0\0\x18ftypheic');
