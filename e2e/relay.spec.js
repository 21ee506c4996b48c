import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {requireProgram} from '../scripts/install.js';
import {freePort} from '../scripts/postgres.js';
import {test as base, expect} from './fixtures.js';
import {
  MARIA,
  acceptDisclaimer,
  expectMovingPictures,
} from './support/calls.js';
import {acceptCall, goOnDuty, signInAtConsole} from './support/console.js';
import {button, openPhone} from './support/phone.js';

const TURN_SECRET = 'a secret shared with coturn';

// coturn on loopback, with the configuration that operators are given.
const withRelay = async (extraArgs, job) => {
  const port = await freePort();
  const relay = spawn(
    await requireProgram('turnserver', 'coturn'),
    [
      ...[
        '-c',
        'deploy/turnserver.conf',
        '--no-tls',
        '--no-dtls',
        '--log-file=stdout',
        '--pidfile=',
      ],
      ...[
        '--listening-ip=127.0.0.1',
        '--relay-ip=127.0.0.1',
        `--listening-port=${port}`,
      ],
      ...[
        '--realm=localhost',
        `--static-auth-secret=${TURN_SECRET}`,
        ...extraArgs,
      ],
    ],
    {stdio: 'ignore'},
  );
  try {
    await job(port);
  } finally {
    relay.kill('SIGKILL');
    await once(relay, 'exit');
  }
};

const test = base.extend({
  // Both ends of this call are on loopback, which a real relay must refuse.
  serverOptions: ({}, use) =>
    withRelay(
      ['--allow-loopback-peers', '--allowed-peer-ip=127.0.0.1'],
      (port) => use({env: {TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET}}),
    ),
});

const forbidDirectPaths = (page) =>
  page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({...configuration, iceTransportPolicy: 'relay'});
        window.lastConnection = this;
      }
    };
  });

const localCandidateTypes = (page) =>
  page.evaluate(async () =>
    [...(await window.lastConnection.getStats()).values()]
      .filter(({type}) => type === 'local-candidate')
      .map(({candidateType}) => candidateType),
  );

test('a call with no direct path goes through coturn', async ({
  open,
  server,
}) => {
  const nurse = await open('/console/', {before: forbidDirectPaths});
  await signInAtConsole(nurse, server.url, 'nurse');
  await goOnDuty(nurse);
  const phone = await openPhone(open, {before: forbidDirectPaths});
  await button(phone, 'Video').click();
  await acceptDisclaimer(phone);
  await acceptCall(nurse, MARIA);
  await expectMovingPictures(phone, nurse);
  for (const page of [phone, nurse]) {
    expect(new Set(await localCandidateTypes(page))).toEqual(
      new Set(['relay']),
    );
  }
});

base(
  'ASVS 17.1.1: the relay as configured refuses to reach its own machine',
  () =>
    withRelay([], async (port) => {
      const args = [
        '-W',
        TURN_SECRET,
        '-p',
        port,
        '-e',
        '127.0.0.1',
        '-r',
        await freePort(),
        '-n',
        1,
        '127.0.0.1',
      ];
      const attempt = () =>
        promisify(execFile)('turnutils_uclient', args.map(String), {
          timeout: 10_000,
        }).catch((error) => error);
      await expect
        .poll(async () => (await attempt()).stdout)
        .toContain('error 403');
    }),
);
