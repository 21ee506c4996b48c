import {Platform} from 'react-native';
import {deviceState} from '../deviceState';

// `answers` is what the member will tap, by permission: true unless set.
export const permissions = deviceState('permissions', {
  statuses: {},
  answers: {},
  dialogs: [],
});

export const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
};

const named = (system, names) =>
  Object.fromEntries(
    names.map((name) => [name, `${system}.permission.${name}`]),
  );

export const PERMISSIONS = {
  ANDROID: named('android', [
    'CAMERA',
    'RECORD_AUDIO',
    'ACCESS_FINE_LOCATION',
    'ACCESS_COARSE_LOCATION',
  ]),
  IOS: named('ios', ['CAMERA', 'MICROPHONE', 'LOCATION_WHEN_IN_USE']),
};

export const resetPermissions = (answers = {}) =>
  Object.assign(permissions, {statuses: {}, answers, dialogs: []});

const shortName = (permission) => permission.split('.').pop();

// "denied" means that the system may still ask.
export const statusOf = (permission) =>
  permission.startsWith(Platform.OS)
    ? (permissions.statuses[shortName(permission)] ?? RESULTS.DENIED)
    : RESULTS.UNAVAILABLE;

// iOS asks once and Android twice; after that only Settings can grant it.
const ask = (permission) => {
  const name = shortName(permission);
  if (statusOf(permission) === RESULTS.DENIED) {
    const isLastChance =
      Platform.OS === 'ios' || permissions.dialogs.includes(name);
    const refusal = isLastChance ? RESULTS.BLOCKED : RESULTS.DENIED;
    permissions.dialogs.push(name);
    permissions.statuses[name] =
      (permissions.answers[name] ?? true) ? RESULTS.GRANTED : refusal;
  }
  return statusOf(permission);
};

const forEach = (job) => async (list) =>
  Object.fromEntries(list.map((permission) => [permission, job(permission)]));

export const checkMultiple = forEach(statusOf);
export const requestMultiple = forEach(ask);
export const openSettings = jest.fn(async () => {});
