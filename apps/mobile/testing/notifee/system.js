import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {deviceState} from '../deviceState';
import {locale} from '../fakes/react-native-localize';
import {clockReading, nextMatch} from './calendar';

// notifee's native half and the system below it, written from NotifeeCore.m,
// NotifeeAlarmManager.java and NotificationManager.java. Nothing rings until a
// test calls `runUntil`, which needs Jest's fake clock.

const isAndroid = Platform.OS === 'android';
const EVENT = 'app.notifee.notification-event';
const [DISMISSED, PRESS, ACTION_PRESS, DELIVERED] = [0, 1, 2, 3];
const [DISPLAYED, TRIGGER] = [1, 2];
const [DAILY, WEEKLY] = [1, 2];
const EXACT_TYPES = [2, 3, 4];
const IDLE_TYPES = [1, 3, 4];
const IOS_PENDING = 64;
const ANDROID_PENDING = 50;
const ANDROID_ON_SHOW = 50;
export const INEXACT_DELAY = 4 * 60_000;

const fresh = () => ({
  triggers: new Map(),
  shown: new Map(),
  // Every notification that the member could have seen: {id, at, notification}.
  rung: [],
  // Triggers and notifications that the system dropped without a word.
  dropped: [],
  channels: new Set(),
  categories: [],
  settingsOpened: [],
  allowed: true,
  grantsWhenAsked: false,
  exactAllowed: true,
  channelBlocked: false,
  batteryRestricted: false,
  inFront: true,
  refusesTriggers: false,
  service: null,
  launchedBy: null,
});

export const system = deviceState('notifee', fresh());
export const resetSystem = () => Object.assign(system, fresh());

// The app as it runs now; a restart replaces it.
const app = deviceState('notifeeApp', {});
AppRegistry.registerHeadlessTask = (name, provide) => {
  if (name === EVENT) {
    app.inBackground = (event) => provide()(event);
  }
};
app.emit = (name, event) => DeviceEventEmitter.emit(name, event);

const send = async (type, detail) => {
  if (system.inFront) {
    app.emit(EVENT, {type, detail});
  } else if (isAndroid) {
    await app.inBackground?.({type, detail});
  } else if (type !== DELIVERED) {
    app.emit(`${EVENT}-background`, {type, detail});
  }
};

const display = (notification) => {
  const {id, android} = notification;
  const isBlocked =
    isAndroid && system.channelBlocked && android.channelId === 'alarms';
  const isFull = system.shown.size >= ANDROID_ON_SHOW && !system.shown.has(id);
  if (isAndroid && (isFull || !system.channels.has(android.channelId))) {
    system.dropped.push(id);
  } else if (system.allowed && !isBlocked) {
    system.shown.set(id, {
      id,
      notification,
      date: isAndroid ? String(Date.now()) : Date.now(),
    });
    system.rung.push({id, at: Date.now(), notification});
  }
  return send(DELIVERED, {notification});
};

// iOS keeps only the clock reading of a trigger, and of a repeat not even the date.
const firesAt = (entry) => {
  if (isAndroid) {
    return entry.armed
      ? entry.trigger.timestamp + (entry.exact ? 0 : INEXACT_DELAY)
      : Infinity;
  }
  if (entry.zone !== locale.timeZone) {
    entry.zone = locale.timeZone;
    entry.next = nextMatch(entry.match, Date.now(), entry.zone);
  }
  return entry.next;
};

const addOnAndroid = (notification, trigger) => {
  const type = trigger.alarmManager?.type;
  if (!IDLE_TYPES.includes(type) || trigger.repeatFrequency !== -1) {
    throw new Error(
      'Not modelled: such a trigger sleeps through Doze, or drifts',
    );
  }
  if (
    system.triggers.size >= ANDROID_PENDING &&
    !system.triggers.has(notification.id)
  ) {
    system.dropped.push(notification.id);
    return;
  }
  // The row is stored even when the permission is missing and no alarm is set.
  const exact = EXACT_TYPES.includes(type);
  system.triggers.set(notification.id, {
    notification,
    trigger,
    exact,
    armed: !exact || system.exactAllowed,
  });
};

const addOnIos = (notification, trigger) => {
  const {date, weekday, time} = clockReading(
    trigger.timestamp,
    locale.timeZone,
  );
  const match = {[DAILY]: {time}, [WEEKLY]: {weekday, time}}[
    trigger.repeatFrequency
  ] ?? {date, time};
  const entry = {notification, trigger, match};
  system.triggers.set(notification.id, entry);
  firesAt(entry);
  if (system.triggers.size > IOS_PENDING) {
    const [[latest]] = [...system.triggers].sort(
      ([, one], [, other]) => firesAt(other) - firesAt(one),
    );
    system.triggers.delete(latest);
    system.dropped.push(latest);
  }
};

const settings = async () => ({
  authorizationStatus: system.allowed ? 1 : 0,
  android: {alarm: system.exactAllowed ? 1 : 0},
  ios: {sound: 1},
});
const remove = (from) => async (ids) =>
  ids.forEach((id) => system[from].delete(id));
const opens = (name) => async () => system.settingsOpened.push(name);

export const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => {},
  removeListeners: () => {},
  createTriggerNotification: async (notification, trigger) => {
    if (system.refusesTriggers) {
      throw new Error('The system refused the trigger');
    }
    (isAndroid ? addOnAndroid : addOnIos)(notification, trigger);
  },
  displayNotification: async (notification) => {
    if (notification.android?.asForegroundService) {
      system.service = notification;
    } else {
      display(notification);
    }
  },
  stopForegroundService: async () => {
    system.service = null;
  },
  getTriggerNotifications: async () => [...system.triggers.values()],
  getDisplayedNotifications: async () => [...system.shown.values()],
  getInitialNotification: async () =>
    system.launchedBy && {notification: system.launchedBy},
  cancelTriggerNotificationsWithIds: remove('triggers'),
  cancelDisplayedNotificationsWithIds: remove('shown'),
  cancelAllNotificationsWithIds: (ids, kind) =>
    remove({[DISPLAYED]: 'shown', [TRIGGER]: 'triggers'}[kind])(ids),
  createChannel: async ({id}) => system.channels.add(id),
  createChannels: async (channels) =>
    channels.forEach(({id}) => system.channels.add(id)),
  setNotificationCategories: async (categories) => {
    system.categories = categories;
  },
  getNotificationSettings: settings,
  requestPermission: () => {
    system.allowed ||= system.grantsWhenAsked;
    return settings();
  },
  isChannelBlocked: async () => system.channelBlocked,
  isBatteryOptimizationEnabled: async () => system.batteryRestricted,
  getPowerManagerInfo: async () => ({manufacturer: 'Google', activity: null}),
  openNotificationSettings: async (channel) =>
    system.settingsOpened.push(channel ?? 'notifications'),
  openAlarmPermissionSettings: opens('exact alarms'),
  openBatteryOptimizationSettings: opens('battery'),
};

// Lets whatever the app started in answer to an event run to its end.
export const settle = () => jest.advanceTimersByTimeAsync(0);

const fire = (entry) => {
  if (entry.trigger.repeatFrequency === -1) {
    system.triggers.delete(entry.notification.id);
  } else {
    // A repeat does not ring twice in the hour that a clock change repeats.
    entry.next = nextMatch(entry.match, Date.now() + 2 * 3_600_000, entry.zone);
  }
  return display(entry.notification);
};

// Moves the clock and rings what comes due. Of triggers due together, the app
// reacts to the first before the others ring. `afterRing` plays the member.
export const runUntil = async (instant, afterRing) => {
  const nextAt = () => Math.min(...[...system.triggers.values()].map(firesAt));
  const due = () =>
    [...system.triggers.values()].filter(
      (entry) => firesAt(entry) <= Date.now(),
    );
  while (nextAt() <= instant) {
    jest.setSystemTime(Math.max(nextAt(), Date.now()));
    await fire(due()[0]);
    await settle();
    await Promise.all(due().map(fire));
    await settle();
    await afterRing?.();
  }
  jest.setSystemTime(Math.max(instant, Date.now()));
};

export const buttonsOf = ({android, ios}) =>
  isAndroid
    ? (android.actions ?? []).map(({title, pressAction}) => ({
        title,
        id: pressAction.id,
      }))
    : (system.categories.find(({id}) => id === ios.categoryId)?.actions ?? []);

// Presses a button of a notification on show, or with no `title` taps it.
export const pressNotification = async (id, title) => {
  const {notification} = system.shown.get(id);
  const button =
    title && buttonsOf(notification).find((one) => one.title === title);
  system.shown.delete(id);
  await send(title ? ACTION_PRESS : PRESS, {
    notification,
    pressAction: {id: title ? button.id : 'default'},
  });
  await settle();
};

// iOS reports this for a notification with buttons, but not for "Clear all".
export const swipeAway = async (id) => {
  const {notification} = system.shown.get(id);
  system.shown.delete(id);
  await send(DISMISSED, {notification});
  await settle();
};

// Android forgets its alarms, and notifee arms them again only if it is told of the boot.
export const reboot = ({toldOfBoot}) => {
  if (isAndroid) {
    system.shown.clear();
    system.triggers.forEach((entry) => {
      entry.armed = toldOfBoot && (!entry.exact || system.exactAllowed);
    });
  }
};

// Taking the permission away cancels the exact alarms, and notifee still lists them.
export const allowExactAlarms = (allowed) => {
  system.exactAllowed = allowed;
  system.triggers.forEach((entry) => {
    entry.armed &&= allowed || !entry.exact;
  });
};
