import {kindOf} from '@telehealth/rules/alarms/notificationIds';
import {
  launchingNotification,
  listenToNotifications,
} from '../services/device/notifications';
import {openStore} from '../store';
import {takeNotificationEvent} from '../store/alarms/actions';
import {token} from '../services/token';
import {openScreen} from '../utils/navigation';
import {ROUTES} from '../variables/routes';

const openScreenFor = async (message) => {
  if (kindOf(message.id) !== 'reminder') {
    openScreen(ROUTES.ALARMS, {tab: 'today'});
    return;
  }
  await openStore().catch(() => {});
  if (token.get()) {
    openScreen(ROUTES.PSYCHOLOGY);
  }
};

// Registered before any screen exists, since a press may be all that starts the app.
listenToNotifications(async (event) => {
  if (event.action === 'open') {
    await openScreenFor(event.message);
  }
  await takeNotificationEvent(event);
});

launchingNotification().then((message) => message && openScreenFor(message));
