import {PsychologyCard, PsychologyRow} from '../components/Sessions/Entrances';
import SessionKeeper from '../components/Sessions/SessionKeeper';
import {ROUTES} from '../variables/routes';

export default {
  routes: [
    {
      name: ROUTES.PSYCHOLOGY,
      load: () => require('../screen/Psychology').default,
    },
    {
      name: ROUTES.SESSIONS,
      load: () => require('../screen/Psychology/Sessions').default,
    },
    {
      name: ROUTES.SESSION,
      load: () => require('../screen/Psychology/Session').default,
    },
    {
      name: ROUTES.BOOK_SESSION,
      load: () => require('../screen/Psychology/Book').default,
    },
    {
      name: ROUTES.DEVICE_CHECK,
      load: () => require('../screen/Psychology/DeviceCheck').default,
    },
    {
      name: ROUTES.CONSENT,
      load: () => require('../screen/Psychology/Consent').default,
    },
    {
      name: ROUTES.SAFETY_PLAN,
      load: () => require('../screen/Psychology/SafetyPlan').default,
    },
    {
      name: ROUTES.EMERGENCY_CONTACT,
      load: () => require('../screen/Psychology/EmergencyContact').default,
    },
  ],
  layers: [SessionKeeper],
  careRows: [PsychologyRow],
  homeSections: [PsychologyCard],
};
