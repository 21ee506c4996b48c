import {PLATFORM_LIMITS} from '@telehealth/rules/alarms/planner';

// The preview's stand-in for the system: it keeps the pending list across
// reloads, and draws what is due in a tray over the page while the page is open.

const STORAGE_KEY = 'preview-notifications';
const STYLES = {
  tray: 'position:fixed;z-index:9999;top:0;left:0;right:0;margin:auto;max-width:420px;max-height:40vh;overflow:auto;font:16px system-ui,sans-serif',
  card: 'display:flex;flex-wrap:wrap;margin:8px;border:1px solid #3A4753;border-radius:15px;background:#1B242D',
  button:
    'box-sizing:border-box;min-width:48px;min-height:48px;padding:10px 16px;border:0;background:none;color:#FFF;font:inherit;cursor:pointer',
  text: 'flex:1 0 80%;text-align:left;white-space:pre-line',
  action: 'flex:1 0 40%;color:#7CC0F0;font-weight:bold',
};

const listeners = new Set();
const shown = new Map();
let dismissLabel;
let tray;

export const notificationLimits = PLATFORM_LIMITS.android;

const readPending = () => JSON.parse(localStorage.getItem(STORAGE_KEY)) ?? [];
const pendingWithout = (ids) =>
  readPending().filter(({id}) => !ids.includes(id));
const writePending = (messages) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(messages));
const tell = (action, message) =>
  listeners.forEach((listener) => listener({action, message}));

const element = (tag, style, properties) =>
  Object.assign(document.createElement(tag), {style, ...properties});

export const dismissNotifications = async (ids) => {
  for (const id of ids) {
    shown.get(id)?.card.remove();
    shown.delete(id);
  }
};

export const showNotification = async (message) => {
  const button = (textContent, action, style, ariaLabel) =>
    element('button', `${STYLES.button};${style}`, {
      textContent,
      ariaLabel,
      onclick: () => {
        dismissNotifications([message.id]);
        if (action) {
          tell(action, message);
        }
      },
    });
  const card = element('div', STYLES.card, {
    role: 'alertdialog',
    ariaLabel: message.title,
  });
  card.append(
    button(`${message.title}\n${message.body}`, 'open', STYLES.text),
    button('✕', null, '', dismissLabel),
    ...Object.entries(message.buttons ?? {}).map(([action, label]) =>
      button(label, action, STYLES.action),
    ),
  );
  dismissNotifications([message.id]);
  tray ??= document.body.appendChild(element('div', STYLES.tray));
  tray.prepend(card);
  shown.set(message.id, {card, message, shownAt: Date.now()});
  tell('delivered', message);
};

const deliverDue = () => {
  const due = readPending().filter(({at}) => at <= Date.now());
  if (due.length > 0) {
    writePending(pendingWithout(due.map(({id}) => id)));
    due.forEach(showNotification);
  }
};

export const listenToNotifications = (listener) => {
  const timer = setInterval(deliverDue, 500);
  listeners.add(listener);
  return () => {
    clearInterval(timer);
    listeners.delete(listener);
  };
};

export const prepareNotifications = async ({dismiss}) => {
  dismissLabel = dismiss;
};
export const scheduleNotification = async (message) =>
  writePending([...pendingWithout([message.id]), message]);
export const cancelNotifications = async (ids) =>
  writePending(pendingWithout(ids));
export const pendingNotifications = async () => readPending();
export const shownNotifications = async () =>
  [...shown.values()].map(({message, shownAt}) => ({...message, shownAt}));
export const launchingNotification = async () => null;

// The tray is part of the page, so it needs no permission and no service.
export const canRingOnTime = async () => true;
export const requestNotificationPermission = async () => true;
export const checkNotifications = async () => ({permission: true});
export const fixNotifications = async () => {};
export const startCallService = async () => {};
export const stopCallService = async () => {};
