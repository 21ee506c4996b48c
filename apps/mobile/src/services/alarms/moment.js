import {currentTimeZone} from '../device/locale';
import {notificationLimits} from '../device/notifications';

// Alarms go by the phone's own clock, since that is the one that rings them.
export const currentMoment = () => ({
  now: Date.now(),
  zone: currentTimeZone(),
  triggersFollowWallClock: notificationLimits.triggersFollowWallClock,
});
