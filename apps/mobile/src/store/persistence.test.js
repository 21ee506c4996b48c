import {disk} from '@react-native-async-storage/async-storage';
import {keychain} from 'react-native-keychain';
import {CARD, MEMBER} from '../../testing/server';

// A new run of the app on the same phone.
const launch = () => {
  jest.resetModules();
  const {server} = require('../../testing/server');
  require('axios').defaults.adapter = server.adapter;
  server.reset();
  const {queryClient} = require('../services/queries');
  queryClient.setDefaultOptions({queries: {gcTime: Infinity}});
  return {
    server,
    queryClient,
    ...require('.'),
    ...require('./recovery'),
    ...require('./account/actions'),
    ...require('./preferences'),
    ...require('../services/account'),
    ...require('../services/offlineQueries'),
    ...require('../services/token'),
    ...require('../services/vault'),
  };
};

const relaunch = async () => {
  const app = launch();
  await app.openStore();
  await app.flushStore();
  return app;
};

const signedInWithCard = async () => {
  const app = await relaunch();
  await app.startSignIn('secret-token', jest.fn());
  await app.queryClient.fetchQuery(app.cardQuery);
  await app.queryClient.fetchQuery(app.configQuery);
  await app.alarmsVault.setItem('history', ['Losartana']);
  await app.saveOfflineQueries();
  return app;
};

const cardIn = (app) => app.queryClient.getQueryData(app.cardQuery.queryKey);
const snapshot = () => JSON.stringify([[...disk.items], [...keychain.items]]);

beforeEach(() => {
  disk.items.clear();
  keychain.items.clear();
  Object.assign(disk, {unreadable: false, full: false});
  keychain.locked = false;
});

test('the sign-in and the card survive a restart, and are not readable on the disk', async () => {
  await signedInWithCard();
  const app = await relaunch();
  expect(app.token.get()).toBe('secret-token');
  expect(cardIn(app)).toEqual(CARD);
  expect(app.server.requests).toEqual([]);

  const stored = [...disk.items.values()]
    .map((text) => text + Buffer.from(text, 'base64'))
    .join();
  for (const secret of [
    'secret-token',
    CARD.cardNumber,
    MEMBER.cpf,
    'Losartana',
  ]) {
    expect(stored).not.toContain(secret);
  }
});

test('only queries that ask for it are kept, even while their refresh fails', async () => {
  const first = await signedInWithCard();
  await first.queryClient.fetchQuery({
    queryKey: ['record'],
    queryFn: () => 'notes',
  });
  first.server.reachable = false;
  await first.queryClient.prefetchQuery(first.cardQuery);
  await first.saveOfflineQueries();

  const app = await relaunch();
  expect(cardIn(app)).toEqual(CARD);
  expect(app.queryClient.getQueryData(['record'])).toBeUndefined();
});

test.each([
  ['a locked keychain', keychain, 'locked'],
  ['an unreadable disk', disk, 'unreadable'],
])('%s changes nothing, and the next try succeeds', async (_, part, fault) => {
  await signedInWithCard();
  const before = snapshot();
  const app = launch();
  part[fault] = true;
  await expect(app.openStore()).rejects.toThrow();
  app.store.dispatch(app.languageChosen('pt'));
  await new Promise(setImmediate);
  expect(snapshot()).toBe(before);

  part[fault] = false;
  await app.openStore();
  await app.flushStore();
  expect(cardIn(app)).toEqual(CARD);
});

test('a lost key is never replaced unasked, and erasing spares the other vault', async () => {
  await signedInWithCard();
  keychain.items.delete('telehealth.account-key');
  const before = snapshot();
  const app = launch();
  await expect(app.openStore()).rejects.toThrow('missing');
  await expect(app.accountVault.setItem('account', {})).rejects.toThrow(
    'missing',
  );
  expect(snapshot()).toBe(before);

  await app.eraseUnreadableVaults();
  await app.openStore();
  await app.flushStore();
  expect(app.token.get()).toBeNull();
  expect(await app.alarmsVault.getItem('history')).toEqual(['Losartana']);
});

test('a token that outlived a reinstall is wiped', async () => {
  await signedInWithCard();
  disk.items.clear();
  const app = await relaunch();
  expect(app.token.get()).toBeNull();
  expect(keychain.items.has('telehealth.token')).toBe(false);
});

test('a failed write is reported, and made by the next flush', async () => {
  const first = await relaunch();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  disk.full = true;
  first.store.dispatch(first.languageChosen('pt'));
  await expect(first.flushStore()).rejects.toThrow('Could not write');
  disk.full = false;
  await first.flushStore();
  expect((await relaunch()).store.getState().preferences.language).toBe('pt');
});

test('signing out leaves the alarms and the 24h number, and nothing of the member', async () => {
  const first = await signedInWithCard();
  const oldKey = keychain.items.get('telehealth.account-key').password;
  const wipeAreas = jest.fn();
  await first.endSignIn(wipeAreas);
  expect(wipeAreas).toHaveBeenCalledTimes(1);
  expect(keychain.items.get('telehealth.account-key').password).not.toBe(
    oldKey,
  );

  const app = await relaunch();
  expect(app.token.get()).toBeNull();
  expect(app.store.getState().account.loginId).toBeNull();
  expect(
    app.queryClient
      .getQueryCache()
      .getAll()
      .map(({queryKey}) => queryKey),
  ).toEqual([['config']]);
  expect(await app.alarmsVault.getItem('history')).toEqual(['Losartana']);
});

test('an expired token wipes nothing, but another member signing in does', async () => {
  await (await signedInWithCard()).dropToken();
  const app = await relaunch();
  const wipeAreas = jest.fn();
  await app.startSignIn('same-member', wipeAreas);
  expect(cardIn(app)).toEqual(CARD);
  expect(wipeAreas).not.toHaveBeenCalled();

  await app.dropToken();
  app.server.on('GET /api/me', {...MEMBER, loginId: 'another-login'});
  await app.startSignIn('another-member', wipeAreas);
  expect(wipeAreas).toHaveBeenCalledTimes(1);
  const next = await relaunch();
  expect(cardIn(next)).toBeUndefined();
  expect(next.token.get()).toBe('another-member');
});
