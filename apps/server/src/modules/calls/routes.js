import {ROLES_BY_KIND} from '@telehealth/rules/access';
import {kindInput, signalInput} from '@telehealth/rules/schemas/care';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import {allow, noContent} from '../../http/route.js';
import {applyCallDeadlines} from './deadlines.js';
import {followQueuePositions} from './positions.js';
import {showCall} from './queries.js';
import {
  acceptCall,
  confirmIdentity,
  hangUp,
  joinCall,
  listCalls,
  relaySignal,
  requestCareCall,
} from './service.js';

export default async (app, {context}) => {
  const onCall = (action) => (request) =>
    action(context, request.actor, request.params.id);

  app.post(
    '/api/calls',
    allow('activeMember', 'Join the queue for a video call', {body: kindInput}),
    async ({actor}) => showCall(await requestCareCall(context, actor)),
  );
  app.get(
    '/api/calls',
    allow('memberOrClinical', 'My newest calls'),
    async ({actor}) => ({items: await listCalls(context, actor)}),
  );
  app.post(
    '/api/calls/:id/accept',
    allow('clinical', 'Ring the member', {params}),
    onCall(acceptCall),
  );
  app.post(
    '/api/calls/:id/join',
    allow('memberOrClinical', 'Join or rejoin, with fresh ICE servers', {
      params,
    }),
    onCall(joinCall),
  );
  app.post(
    '/api/calls/:id/hang-up',
    allow('memberOrClinical', 'End, cancel or put back a call', {params}),
    onCall(hangUp),
  );
  app.post(
    '/api/calls/:id/confirm-identity',
    allow('clinical', 'Confirm the photo ID shown on this call', {params}),
    noContent(onCall(confirmIdentity)),
  );

  context.hub.handle(
    'call.signal',
    {access: 'memberOrClinical', input: signalInput},
    (input, {actor}) => relaySignal(context, actor, input),
  );
  context.deadlines.add((now) => applyCallDeadlines(context, now));
  Object.keys(ROLES_BY_KIND).forEach((kind) =>
    followQueuePositions(context, kind),
  );
};
