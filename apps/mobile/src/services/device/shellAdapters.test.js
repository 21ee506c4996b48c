import {network, setConnected} from '@react-native-community/netinfo';
import {display} from 'expo-brightness';
import {Linking} from 'react-native';
import {keychain} from 'react-native-keychain';
import {locale} from 'react-native-localize';
import {raiseBrightness} from './brightness';
import {readSecret, removeSecret, writeSecret} from './keychain';
import {openLink} from './links';
import {currentTimeZone, preferredLanguages} from './locale';
import {watchConnection} from './network';
import {storage} from './storage';

const settled = () => new Promise(setImmediate);

describe('keychain', () => {
  test('a secret stays on this device and is readable while it is locked', async () => {
    await writeSecret('one', 'secret');
    expect(keychain.items.get('telehealth.one')).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    expect(await readSecret('one')).toBe('secret');
    await removeSecret('one');
    expect(await readSecret('one')).toBeNull();
  });

  test('a keychain that cannot be read does not pass for an empty one', async () => {
    keychain.locked = true;
    await expect(readSecret('one')).rejects.toThrow('not allowed');
    keychain.locked = false;
  });
});

test('storage keeps, lists and removes text', async () => {
  await storage.setItem('a', 'ação');
  await storage.setItem('b', '');
  await storage.removeMany(['b']);
  expect(await storage.getAllKeys()).toEqual(['a']);
  expect(await storage.getItem('a')).toBe('ação');
  expect(await storage.getItem('b')).toBeNull();
});

test('the network is watched without probing anyone, and unknown counts as connected', () => {
  const seen = [];
  network.isConnected = null;
  const stop = watchConnection((connected) => seen.push(connected));
  setConnected(false);
  stop();
  setConnected(true);
  expect(seen).toEqual([true, false]);
  expect(network.settings.reachabilityShouldRun()).toBe(false);
});

test('language and time zone follow changes made while the app runs', () => {
  Object.assign(locale, {tags: ['es-AR', 'pt-BR'], timeZone: 'America/Manaus'});
  expect(preferredLanguages()).toEqual(['es', 'pt']);
  expect(currentTimeZone()).toBe('America/Manaus');
});

test('a link that no app takes is reported, not thrown', async () => {
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No Activity found'));
  expect(await openLink('tel:192')).toBe(true);
  expect(await openLink('tel:192')).toBe(false);
});

describe('brightness', () => {
  const untouched = {system: 0.4, window: null};

  test('is raised and then restored', async () => {
    const restore = raiseBrightness();
    await settled();
    expect(display.window ?? display.system).toBe(1);
    restore();
    await settled();
    expect(display).toMatchObject(untouched);
  });

  test('is restored when the card is opened and closed faster than it changes', async () => {
    raiseBrightness()();
    raiseBrightness()();
    await settled();
    expect(display).toMatchObject(untouched);
  });

  test('still works after a failure', async () => {
    display.broken = true;
    raiseBrightness()();
    await settled();
    display.broken = false;
    raiseBrightness();
    await settled();
    expect(display.window ?? display.system).toBe(1);
  });
});
