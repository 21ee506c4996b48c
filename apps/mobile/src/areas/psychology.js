import {PsychologyCard, PsychologyRow} from '../components/Sessions/Entrances';
import SessionKeeper from '../components/Sessions/SessionKeeper';
import {CARE_ROUTES} from '../variables/careRoutes';
import {ROUTES} from '../variables/routes';

const SCREENS = {
  [ROUTES.PSYCHOLOGY]: () => require('../screen/Psychology'),
  [CARE_ROUTES.SESSIONS]: () => require('../screen/Psychology/Sessions'),
  [CARE_ROUTES.SESSION]: () => require('../screen/Psychology/Session'),
  [CARE_ROUTES.BOOK_SESSION]: () => require('../screen/Psychology/Book'),
  [CARE_ROUTES.DEVICE_CHECK]: () => require('../screen/Psychology/DeviceCheck'),
  [CARE_ROUTES.CONSENT]: () => require('../screen/Psychology/Consent'),
  [CARE_ROUTES.SAFETY_PLAN]: () => require('../screen/Psychology/SafetyPlan'),
  [CARE_ROUTES.EMERGENCY_CONTACT]: () =>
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
