import fs from 'node:fs';
import path from 'node:path';
import {disk} from '@react-native-async-storage/async-storage';
import {keychain} from 'react-native-keychain';
import {local} from '../../../../packages/rules/testing/alarms';
import {version} from '../../package.json';
import {app, newPhone, openApp, restartApp} from '../../testing/notifee/phone';
import {runUntil, system} from '../../testing/notifee/system';

// Each file is what a release left on a phone: see testing/stored/record.js.
const FOLDER = path.join(__dirname, '../../testing/stored');
const RECORDINGS = fs
  .readdirSync(FOLDER)
  .filter((file) => file.endsWith('.json'));

afterEach(() => jest.useRealTimers());

test('this release has recorded its storage', () => {
  expect(RECORDINGS).toContain(`${version}.json`);
});

test.each(RECORDINGS)('a phone last used with %s opens whole', async (file) => {
  const recording = require(path.join(FOLDER, file));
  await newPhone('2027-03-01T08:30');
  disk.items = new Map(Object.entries(recording.disk));
  keychain.items = new Map(Object.entries(recording.keychain));
  restartApp();
  await openApp();

  const {cardQuery} = require('../services/account');
  expect(require('../services/token').token.get()).toBe('stored-token');
  expect(
    require('../services/queries').queryClient.getQueryData(cardQuery.queryKey),
  ).toMatchObject({
    cardNumber: expect.stringMatching(/\d/),
    status: 'active',
  });
  expect(require('.').store.getState()).toMatchObject({
    account: {loginId: expect.any(String)},
    chat: {
      outbox: [{text: 'Estou com tontura'}],
      drafts: {t1: {text: 'Desde ontem'}},
    },
    documents: {deletedIds: ['d1']},
    medicines: {recentSearches: ['losartana']},
    preferences: {language: 'pt'},
    alarms: {
      alarms: [
        {title: 'Losartana', stock: {left: 19}},
        {title: 'Pressão'},
        {title: 'Amoxicilina'},
      ],
    },
  });

  const log = await app.readWholeLog();
  expect(log).toHaveLength(recording.logRows + 1);
  expect(log.at(-1)).toMatchObject({
    alarmId: 'a',
    result: 'done',
    at: local('2027-03-01T08:02'),
  });
  expect(
    log.some(({wall, reading}) => wall < '2027-02' && reading?.systolic),
  ).toBe(true);

  await runUntil(local('2027-03-02T08:00'));
  expect(system.rung.map(({notification}) => notification.title)).toEqual([
    'Pressão · 09:00',
    'Amoxicilina · 14:00',
    'Amoxicilina · 22:00',
    'Amoxicilina · 06:00',
    'Losartana · 08:00',
  ]);
});
