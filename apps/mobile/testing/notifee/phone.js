import {alarmOf, local} from '../../../../packages/rules/testing/alarms';
import {disk} from '../fakes/@react-native-async-storage/async-storage';
import {keychain} from '../fakes/react-native-keychain';
import {locale} from '../fakes/react-native-localize';
import {resetSystem, settle, system} from './system';

// The app with no screens, as a notification starts it: `app` is its current run.
export const app = {};

// These keep nothing of a run, and loading them again took most of each restart.
for (const name of ['zod', '@reduxjs/toolkit', 'axios', 'fflate']) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}

export const restartApp = () => {
  // Clearing the old run's timers would also put the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  require('axios').defaults.adapter = require('../server').server.adapter;
  require('../../src/background/alarms');
  Object.assign(
    app,
    require('../../src/store/alarms'),
    require('../../src/store/alarms/actions'),
    require('../../src/store/alarms/sync'),
  );
};

export const openApp = async () => {
  await app.syncAlarms();
  await settle();
};

// A new phone in São Paulo, with the app installed and not in front.
export const newPhone = async (wall = '2027-03-01T07:00') => {
  jest.useFakeTimers({now: local(wall)});
  resetSystem();
  system.inFront = false;
  Object.assign(disk, {full: false, unreadable: false}).items.clear();
  Object.assign(keychain, {locked: false}).items.clear();
  locale.timeZone = 'America/Sao_Paulo';
  restartApp();
  await openApp();
};

export const change = async (action, payload) => {
  await require('../../src/store').openStore();
  await app.changeAlarms(app[action](payload));
};

export const addAlarms = (...alarms) =>
  Promise.all(alarms.map((one) => change('alarmSaved', alarmOf(one))));

export const resultsInLog = async () =>
  (await app.readWholeLog()).map(({result}) => result);
