import {ROUTES} from '../variables/routes';

export default {
  routes: [
    {
      name: ROUTES.PHARMACIES,
      load: () => require('../screen/Pharmacies').default,
    },
    {
      name: ROUTES.PURCHASES,
      load: () => require('../screen/Purchases').default,
    },
  ],
};
