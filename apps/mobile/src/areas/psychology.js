import {PsychologyCard, PsychologyRow} from '../components/Sessions/Entrances';
import SessionKeeper from '../components/Sessions/SessionKeeper';
import {ROUTES} from '../variables/routes';

const SCREENS = {
  [ROUTES.PSYCHOLOGY]: () => require('../screen/Psychology'),
  [ROUTES.SESSIONS]: () => require('../screen/Psychology/Sessions'),
  [ROUTES.SESSION]: () => require('../screen/Psychology/Session'),
  [ROUTES.BOOK_SESSION]: () => require('../screen/Psychology/Book'),
  [ROUTES.DEVICE_CHECK]: () => require('../screen/Psychology/DeviceCheck'),
  [ROUTES.CONSENT]: () => require('../screen/Psychology/Consent'),
  [ROUTES.SAFETY_PLAN]: () => require('../screen/Psychology/SafetyPlan'),
  [ROUTES.EMERGENCY_CONTACT]: () =>
    require('../screen/Psychology/EmergencyContact'),
};

export default {
  routes: Object.entries(SCREENS).map(([name, load]) => ({
    name,
    load: () => load().default,
  })),
  layers: [SessionKeeper],
  careRows: [PsychologyRow],
  homeSections: [PsychologyCard],
};
