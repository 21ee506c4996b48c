import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {PLATFORM_LIMITS} from '@telehealth/rules/alarms/planner';
import {HOUR, MINUTE, SECOND} from '@telehealth/rules/dates';
import {instantOf, wallAt} from '@telehealth/rules/zone';
import {Linking, Platform} from 'react-native';

// A message is {id, at, zone, repeat?, title, body, channel, buttons?: {done, snooze}}.
// It travels whole in the notification's data, and comes back with each event.

const isAndroid = Platform.OS === 'android';
const SMALL_ICON = 'ic_notification';
const DOSE_CATEGORY = 'dose';
const SHORTEST_LEAD = 2 * SECOND;
const REPEATS = {daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY};

export const notificationLimits = PLATFORM_LIMITS[Platform.OS];

// Android reads a title and body as HTML.
const asText = (text) =>
  isAndroid ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;

const toNotification = (message) => ({
  id: message.id,
  title: asText(message.title),
  body: asText(message.body),
  data: {message: JSON.stringify(message)},
  android: {
    channelId: message.channel,
    smallIcon: SMALL_ICON,
    category:
      message.channel === 'alarms'
        ? AndroidCategory.ALARM
        : AndroidCategory.REMINDER,
    // The words are already discreet, and a hidden notification has no buttons.
    visibility: AndroidVisibility.PUBLIC,
    pressAction: {id: 'default'},
    actions: Object.entries(message.buttons ?? {}).map(([id, title]) => ({
      title,
      pressAction: {id},
    })),
  },
  ios: {
    sound: 'default',
    interruptionLevel: 'timeSensitive',
    ...(message.buttons && {categoryId: DOSE_CATEGORY}),
  },
});

const toMessage = (notification) =>
  notification?.data?.message ? JSON.parse(notification.data.message) : null;

export const prepareNotifications = async ({channels, buttons}) => {
  await notifee.createChannels(
    Object.entries(channels).map(([id, name]) => ({
      id,
      name,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      sound: 'default',
    })),
  );
  // This replaces every earlier category. The actions need no unlocking.
  await notifee.setNotificationCategories([
    {
      id: DOSE_CATEGORY,
      actions: Object.entries(buttons).map(([id, title]) => ({id, title})),
    },
  ]);
};

// Without the permission, notifee drops an exact alarm and reports success.
export const canRingOnTime = async () =>
  (await notifee.getNotificationSettings()).android.alarm !==
  AndroidNotificationSetting.DISABLED;

const timestampFor = ({at, zone}) => {
  // iOS keeps a clock reading, not an instant. In the hour that repeats when
  // clocks go back it would ring an hour early, so it waits for that hour's end.
  const firstReading = isAndroid ? at : instantOf(wallAt(at, zone), zone);
  if (firstReading < at - MINUTE && firstReading > Date.now()) {
    return (Math.floor(at / HOUR) + 1) * HOUR;
  }
  // notifee throws at a time that passed while we were planning. iOS drops the
  // milliseconds, and a ring that came early would be planned a second time.
  const ahead = Math.max(at, Date.now() + SHORTEST_LEAD);
  return Math.ceil(ahead / SECOND) * SECOND;
};

// Replaces a pending notification with the same id.
export const scheduleNotification = async (message) => {
  const type = (await canRingOnTime())
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(toNotification(message), {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampFor(message),
    repeatFrequency: REPEATS[message.repeat],
    alarmManager: {type},
  });
};

export const showNotification = (message) =>
  notifee.displayNotification(toNotification(message));

export const pendingNotifications = async () =>
  (await notifee.getTriggerNotifications())
    .map(({notification}) => toMessage(notification))
    .filter(Boolean);

export const shownNotifications = async () =>
  (await notifee.getDisplayedNotifications())
    .filter(({notification}) => toMessage(notification))
    .map(({notification, date}) => ({
      ...toMessage(notification),
      shownAt: Number(date),
    }));

// Never cancelNotification: it would take tomorrow's repeat with today's banner.
export const cancelNotifications = (ids) =>
  notifee.cancelTriggerNotifications(ids);
export const dismissNotifications = (ids) =>
  notifee.cancelDisplayedNotifications(ids);

const actionOf = ({type, detail}) =>
  ({
    [EventType.DELIVERED]: 'delivered',
    // One of the few things that wake the app on iOS.
    [EventType.DISMISSED]: 'dismissed',
    [EventType.PRESS]: 'open',
    [EventType.ACTION_PRESS]: detail.pressAction?.id,
  })[type];

// Calls `listener({action, message})` whether the app is in front or not running.
export const listenToNotifications = (listener) => {
  const relay = async (event) => {
    const action = actionOf(event);
    const message = toMessage(event.detail.notification);
    if (action && message) {
      await listener({action, message});
    }
  };
  notifee.onBackgroundEvent(relay);
  return notifee.onForegroundEvent(relay);
};

// The message whose tap started the app. iOS reports it as an event instead.
export const launchingNotification = async () =>
  isAndroid
    ? toMessage((await notifee.getInitialNotification())?.notification)
    : null;

export const requestNotificationPermission = async () =>
  (await notifee.requestPermission()).authorizationStatus ===
  AuthorizationStatus.AUTHORIZED;

// Each check that this system has, and whether it passes; null if it can't be read.
export const checkNotifications = async () => {
  const {authorizationStatus, ios} = await notifee.getNotificationSettings();
  const permission = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (!isAndroid) {
    return {
      permission,
      ...(permission && {sound: ios.sound !== IOSNotificationSetting.DISABLED}),
    };
  }
  const {activity} = await notifee.getPowerManagerInfo();
  return {
    permission,
    channel: !(await notifee.isChannelBlocked('alarms')),
    exact: await canRingOnTime(),
    battery: !(await notifee.isBatteryOptimizationEnabled()),
    ...(activity && {autostart: null}),
  };
};

const FIXES = {
  // After a refusal the system no longer asks, and only its settings can help.
  permission: async () => {
    if (!(await requestNotificationPermission())) {
      await (isAndroid
        ? notifee.openNotificationSettings()
        : Linking.openSettings());
    }
  },
  sound: () => Linking.openSettings(),
  channel: () => notifee.openNotificationSettings('alarms'),
  exact: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  autostart: () => notifee.openPowerManagerSettings(),
};

export const fixNotifications = (check) => FIXES[check]();

// Keeps the microphone and camera of a call alive behind other apps on Android.
// Start it while the app is in front, once their permissions are granted.
export const startCallService = async ({title, body, camera}) => {
  if (!isAndroid) {
    return;
  }
  const {FOREGROUND_SERVICE_TYPE_CAMERA, FOREGROUND_SERVICE_TYPE_MICROPHONE} =
    AndroidForegroundServiceType;
  // The service runs until stopCallService.
  notifee.registerForegroundService(() => new Promise(() => {}));
  await notifee.displayNotification({
    id: 'call',
    title: asText(title),
    body: asText(body),
    android: {
      channelId: await notifee.createChannel({
        id: 'calls',
        name: title,
        importance: AndroidImportance.LOW,
      }),
      smallIcon: SMALL_ICON,
      category: AndroidCategory.CALL,
      ongoing: true,
      autoCancel: false,
      pressAction: {id: 'default'},
      asForegroundService: true,
      foregroundServiceTypes: [
        FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ...(camera ? [FOREGROUND_SERVICE_TYPE_CAMERA] : []),
      ],
    },
  });
};

export const stopCallService = () => notifee.stopForegroundService();
