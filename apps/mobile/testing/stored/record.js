import fs from 'node:fs';
import path from 'node:path';
import {livedExport, local} from '../../../../packages/rules/testing/alarms';
import {version} from '../../package.json';
import {disk} from '../fakes/@react-native-async-storage/async-storage';
import {keychain} from '../fakes/react-native-keychain';
import {app, change, newPhone, restartApp} from '../notifee/phone';
import {pressNotification, runUntil, system} from '../notifee/system';

// Records what this release leaves on a phone, for src/store/upgrade.test.js.
// Run it once for each release, and never edit an earlier recording:
//   cd apps/mobile && npx jest --testMatch '**/stored/record.js'
// The member is fictional, and the keys were made for this file alone.

const ALARMS = [
  {
    id: 'a',
    title: 'Losartana',
    note: '1 comprimido',
    stock: {left: 20, perDose: 1, warnAt: 7},
  },
  {
    id: 'b',
    title: 'Pressão',
    type: 'pressure',
    repeat: 'custom',
    days: [1, 4],
    times: ['09:00'],
  },
  {
    id: 'c',
    title: 'Amoxicilina',
    repeat: 'hours',
    everyHours: 8,
    times: ['06:00'],
    startDate: '2027-02-26',
    courseDays: 7,
  },
];

const useAccount = async () => {
  require('../server').server.reset();
  const {store, flushStore} = require('../../src/store');
  await require('../../src/store/account/actions').startSignIn(
    'stored-token',
    jest.fn(),
  );
  await require('../../src/services/queries').queryClient.fetchQuery(
    require('../../src/services/account').cardQuery,
  );
  await require('../../src/services/offlineQueries').saveOfflineQueries();
  const chat = require('../../src/store/chat');
  [
    chat.outboxChanged([
      {
        id: 'm1',
        threadId: 't1',
        text: 'Estou com tontura',
        sentAt: new Date().toISOString(),
        state: 'failed',
      },
    ]),
    chat.draftChanged({threadId: 't1', text: 'Desde ontem'}),
    require('../../src/store/documents').documentDeleted('d1'),
    require('../../src/store/medicines').searchRemembered('losartana'),
    require('../../src/store/preferences').languageChosen('pt'),
  ].forEach(store.dispatch);
  await flushStore();
};

test(`records the storage of release ${version}`, async () => {
  await newPhone();
  await app.importAlarms(livedExport(ALARMS, 40, Date.now()));
  await useAccount();
  await change('titlesShownSet', true);
  const logRows = (await app.readWholeLog()).length;

  // A Done that is still only in the journal.
  keychain.locked = true;
  restartApp();
  await runUntil(local('2027-03-01T08:02'));
  await pressNotification(system.rung.at(-1).id, 'Done');

  const recording = {
    logRows,
    keychain: Object.fromEntries(keychain.items),
    disk: Object.fromEntries(disk.items),
  };
  fs.writeFileSync(
    path.join(__dirname, `${version}.json`),
    `${JSON.stringify(recording, null, 2)}\n`,
    {flag: 'wx'},
  );
  expect(
    Object.keys(recording.disk).filter((key) => key.startsWith('alarm-press/')),
  ).toHaveLength(1);
});
