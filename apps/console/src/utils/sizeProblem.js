import {Problem} from '@telehealth/rules/problems';

// The refusal that the server would give this file, before it is sent; or null.
export const sizeProblem = (file, maxBytes) =>
  file.size > maxBytes
    ? new Problem('file_too_large', {details: {megabytes: maxBytes / 2 ** 20}})
    : null;
