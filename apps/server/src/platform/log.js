import pino from 'pino';

// A database error's message can quote the row, so only its kind and place stay.
const err = (error) => ({
  type: error.name,
  code: error.code,
  constraint: error.constraint,
  frames: error.stack?.match(/^ {4}at .*$/gm),
});

export const createLog = (level, destination) =>
  pino({level, serializers: {err}}, destination);
