import {Platform} from 'react-native';

const ERROR_TYPE = /^(\w*Error|Problem|Invariant Violation)$/;

const bundleName = () =>
  Platform.OS === 'ios'
    ? 'app:///main.jsbundle'
    : 'app:///index.android.bundle';

// A message of several lines can be misread as stack frames.
const toFrames = (stacktrace, message) =>
  (stacktrace?.frames ?? [])
    .filter((frame) => !frame.function || !message.includes(frame.function))
    .map((frame) => ({
      filename: bundleName(),
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    }));

const toException = ({type, value, stacktrace, mechanism}) => ({
  type: ERROR_TYPE.test(type) ? type : 'Error',
  stacktrace: {frames: toFrames(stacktrace, String(value))},
  mechanism: {type: 'generic', handled: mechanism?.handled},
});

// Builds a new event from allowed fields. An error's message is not one of
// them, since it may quote what the member typed.
export const allowedEvent = (event) => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: 'javascript',
  level: event.level,
  release: event.release,
  environment: event.environment,
  contexts: {os: {name: Platform.OS, version: String(Platform.Version)}},
  exception: {values: (event.exception?.values ?? []).map(toException)},
});
