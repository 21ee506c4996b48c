import {parse as parseRange} from 'range-parser';

const UNSATISFIABLE = 2;

// Answers with a stored file, or with the one range of it that was asked for.
export const sendStoredFile = async (request, reply, files, {id, mime}) => {
  const size = await files.sizeOf(id);
  const {code, type, ranges} = parseRange(size, request.headers.range ?? '');
  if (code === UNSATISFIABLE && ranges.length === 0) {
    return reply.code(416).header('content-range', `bytes */${size}`).send();
  }
  const partial = type === 'bytes' && ranges.length === 1;
  const {start, end} = partial ? ranges[0] : {start: 0, end: size - 1};
  if (partial) {
    reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  }
  return reply
    .headers({
      'content-type': mime,
      'content-length': end - start + 1,
      'accept-ranges': 'bytes',
    })
    .send(files.stream(id, {start, end}));
};
