import {ROUTES} from '../variables/routes';

// The first route that a visitor may open is the one they start on.
export default {
  routes: [
    {
      name: ROUTES.UPDATE,
      access: 'outdated',
      load: () => require('../screen/Update').default,
    },
    {
      name: ROUTES.SIGN_IN,
      access: 'guest',
      load: () => require('../screen/SignIn').default,
    },
    {
      name: ROUTES.FIRST_ACCESS,
      access: 'guest',
      load: () => require('../screen/SignIn/FirstAccess').default,
    },
    {
      name: ROUTES.FORGOT_PASSWORD,
      access: 'guest',
      load: () => require('../screen/SignIn/ForgotPassword').default,
    },
    {
      name: ROUTES.RESET_PASSWORD,
      access: 'guest',
      load: () => require('../screen/SignIn/ResetPassword').default,
    },
    {name: ROUTES.TABS, load: () => require('../screen/Tabs').default},
    {
      name: ROUTES.CARD,
      access: ['member', 'outdated'],
      load: () => require('../screen/Card').default,
    },
    {name: ROUTES.RECORD, load: () => require('../screen/Record').default},
    {
      name: ROUTES.RECORD_ENTRY,
      load: () => require('../screen/Record/EntryEditor').default,
    },
    {
      name: ROUTES.RECORD_READERS,
      load: () => require('../screen/Record/Readers').default,
    },
    {
      name: ROUTES.PROFILE,
      load: () => require('../screen/More/Profile').default,
    },
    {
      name: ROUTES.PASSWORD,
      load: () => require('../screen/More/Password').default,
    },
    {
      name: ROUTES.RECOVERY_EMAIL,
      load: () => require('../screen/More/RecoveryEmail').default,
    },
    {
      name: ROUTES.LANGUAGE,
      access: 'anyone',
      load: () => require('../screen/More/Language').default,
    },
    {
      name: ROUTES.MY_DATA,
      load: () => require('../screen/More/MyData').default,
    },
  ],
};
