import {memberSearchInput} from '@telehealth/rules/schemas/care';
import {idParams} from '@telehealth/rules/schemas/fields';
import {allow, noContent} from '../../http/route.js';
import {revokeLogin} from '../accounts/logins.js';
import {readMember, searchMembers} from './lookup.js';

export default async (app, {context}) => {
  app.get(
    '/api/members',
    allow('clinicalOrAdmin', 'Find by name, CPF, card or phone', {
      querystring: memberSearchInput,
    }),
    async ({query}) => ({items: await searchMembers(context, query.q)}),
  );
  app.get(
    '/api/members/:id',
    allow('clinicalOrAdmin', 'A member’s identity and plan', {
      params: idParams,
    }),
    ({params}) => readMember(context, params.id),
  );
  app.post(
    '/api/members/:id/revoke-login',
    allow('clinical', 'End the login, so that first access works again', {
      params: idParams,
    }),
    noContent(({actor, params}) =>
      revokeLogin(context, {memberId: params.id}, actor.id),
    ),
  );
};
