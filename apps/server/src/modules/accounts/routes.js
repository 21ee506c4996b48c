import {HOUR} from '@telehealth/rules/dates';
import * as inputs from '@telehealth/rules/schemas/accounts';
import {bearerToken} from '../../http/guard.js';
import {allow, noContent} from '../../http/route.js';
import {readCard, readProfile} from './profile.js';
import {
  confirmRecoveryEmail,
  forgotPassword,
  proposeRecoveryEmail,
  resetPassword,
} from './recovery.js';
import {
  changePassword,
  confirmPassword,
  firstAccess,
  signIn,
  signOut,
} from './signIn.js';

export default async (app, {context}) => {
  app.post(
    '/api/auth/first-access',
    allow('anyone', 'Create a member’s login', {body: inputs.firstAccessInput}),
    ({body, ip}) => firstAccess(context, body, ip),
  );
  app.post(
    '/api/auth/sign-in',
    allow('anyone', 'Sign in by CPF or e-mail', {body: inputs.signInInput}),
    ({body, ip}) => signIn(context, body, ip),
  );
  app.post(
    '/api/auth/sign-out',
    allow('signedIn', 'Revoke this token'),
    noContent((request) =>
      signOut(context, request.actor, bearerToken(request)),
    ),
  );
  app.post(
    '/api/auth/forgot-password',
    allow('anyone', 'Mail a reset code', {body: inputs.forgotPasswordInput}),
    noContent(({body, ip}) => forgotPassword(context, body, ip)),
  );
  app.post(
    '/api/auth/reset-password',
    allow('anyone', 'Set a password with a mailed code', {
      body: inputs.resetPasswordInput,
    }),
    ({body, ip}) => resetPassword(context, body, ip),
  );

  app.get('/api/me', allow('signedIn', 'The signed-in person'), ({actor}) =>
    readProfile(context, actor),
  );
  app.get('/api/card', allow('member', 'The member’s card'), ({actor}) =>
    readCard(context, actor),
  );
  app.post(
    '/api/me/password',
    allow('signedIn', 'Change the password', {
      body: inputs.changePasswordInput,
    }),
    noContent((request) =>
      changePassword(context, request, request.body, bearerToken(request)),
    ),
  );
  app.post(
    '/api/me/unlock',
    allow('staff', 'Check the password after idleness', {
      body: inputs.unlockInput,
    }),
    noContent((request) =>
      confirmPassword(context, request, request.body.password),
    ),
  );
  app.post(
    '/api/me/recovery-email',
    allow('member', 'Mail a code to a recovery address', {
      body: inputs.recoveryEmailInput,
    }),
    noContent((request) =>
      proposeRecoveryEmail(context, request, request.body),
    ),
  );
  app.post(
    '/api/me/recovery-email/confirm',
    allow('member', 'Confirm the recovery address', {
      body: inputs.emailCodeInput,
    }),
    noContent((request) =>
      confirmRecoveryEmail(context, request, request.body),
    ),
  );

  context.deadlines.add(
    async (now) => {
      for (const table of ['tokens', 'emailCodes', 'attempts']) {
        await context.db
          .deleteFrom(table)
          .where('expiresAt', '<', now)
          .execute();
      }
    },
    {everyMs: HOUR},
  );
};
