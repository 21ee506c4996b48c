// Runs the real Sentry SDK, and reads what it hands to fetch.
import * as Sentry from '@sentry/react-native';
import {reportCrash, startCrashReports} from './crashReports';

const MARKER = 'sertralina';

const sentEvents = async () => {
  await Sentry.flush();
  return fetch.mock.calls.map(([, {body}]) => String(body));
};

global.fetch = jest.fn(async () => new Response('{}'));
beforeEach(() => fetch.mockClear());

test('nothing is sent until a DSN is set', async () => {
  startCrashReports('');
  reportCrash(new Error('unseen'));
  expect(await sentEvents()).toEqual([]);
});

describe('with a DSN', () => {
  beforeAll(() => startCrashReports('https://key@sentry.test/1'));
  afterAll(() => Sentry.close());

  test('an event says where the app failed, and carries no health text', async () => {
    Sentry.setUser({id: MARKER});
    Sentry.setTag('medicine', MARKER);
    Sentry.setContext('chat', {text: MARKER});
    Sentry.addBreadcrumb({
      message: MARKER,
      data: {url: `/api/medicines?q=${MARKER}`},
    });
    const saveDose = () =>
      new TypeError(
        `Cannot save ${MARKER}\n    at ${MARKER} (${MARKER}.js:1:2)`,
        {cause: new Error(MARKER)},
      );
    reportCrash(Object.assign(saveDose(), {dose: MARKER}));
    reportCrash(Object.assign(new Error(), {name: MARKER}));
    reportCrash({[MARKER]: MARKER});
    reportCrash(MARKER);

    const envelopes = await sentEvents();
    expect(envelopes).toHaveLength(4);
    expect(envelopes.join()).not.toContain(MARKER);
    const event = JSON.parse(envelopes[0].split('\n')[2]);
    expect(Object.keys(event).sort()).toEqual([
      'contexts',
      'environment',
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
    ]);
    const [{type, stacktrace}] = event.exception.values;
    expect(type).toBe('TypeError');
    expect(stacktrace.frames.at(-1).function).toBe('saveDose');
  });

  test('an unreachable Sentry drops the report, with no retry', async () => {
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    reportCrash(new RangeError('lost'));
    await Sentry.flush();
    reportCrash(new SyntaxError('next'));
    const [, next, ...others] = await sentEvents();
    expect(next).toContain('SyntaxError');
    expect(others).toEqual([]);
  });
});
