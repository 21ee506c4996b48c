import {Problem} from '@telehealth/rules/problems';

const MEGABYTE = 1024 * 1024;
const FORM_OVERHEAD_BYTES = 64 * 1024;

// The one file of a multipart request, with the text fields sent before it.
// `chunks` throws once the file passes `maxBytes`.
export const openUpload = async (request, maxBytes) => {
  const tooLarge = () =>
    new Problem('file_too_large', {details: {megabytes: maxBytes / MEGABYTE}});
  if (request.headers['content-length'] > maxBytes + FORM_OVERHEAD_BYTES) {
    throw tooLarge();
  }
  const part = await request
    .file({
      limits: {fileSize: maxBytes, files: 1, fields: 20, fieldSize: 16 * 1024},
    })
    .catch(() => null);
  if (!part) {
    throw new Problem('file_required');
  }
  const chunks = async function* () {
    try {
      yield* part.file;
    } catch {
      throw new Problem('unreadable_request');
    }
    if (part.file.truncated) {
      throw tooLarge();
    }
  };
  const fields = Object.entries(part.fields)
    .filter(([, field]) => field.type === 'field')
    .map(([name, field]) => [name, field.value]);
  return {
    filename: part.filename,
    fields: Object.fromEntries(fields),
    chunks: chunks(),
  };
};
