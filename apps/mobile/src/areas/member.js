import {ROUTES} from '../variables/routes';

// The first route that a visitor may open is the one they start on.
export default {
  routes: [
    {
      name: ROUTES.SIGN_IN,
      access: 'guest',
      load: () => require('../screen/SignIn').default,
    },
    {name: ROUTES.TABS, load: () => require('../screen/Tabs').default},
    {name: ROUTES.CARD, load: () => require('../screen/Card').default},
  ],
};
