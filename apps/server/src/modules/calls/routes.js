import {ROLES_BY_KIND} from '@telehealth/rules/access';
import {kindInput, signalInput} from '@telehealth/rules/schemas/care';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import {allow, noContent, onId} from '../../http/route.js';
import {talkNow} from '../psychology/room.js';
import {applyCallDeadlines} from './deadlines.js';
import {confirmIdentity, relaySignal} from './inCall.js';
import {followQueuePositions} from './positions.js';
import {showCall} from './queries.js';
import {
  acceptCall,
  hangUp,
  joinCall,
  listCalls,
  requestCareCall,
} from './service.js';

const REQUEST_BY_KIND = {care: requestCareCall, psychology: talkNow};

export default async (app, {context}) => {
  const on = onId(context);

  app.post(
    '/api/calls',
    allow('activeMember', 'Join the queue for a video call', {body: kindInput}),
    async ({actor, body}) =>
      showCall(await REQUEST_BY_KIND[body.kind](context, actor)),
  );
  app.get(
    '/api/calls',
    allow('memberOrClinical', 'My newest calls'),
    async ({actor}) => ({items: await listCalls(context, actor)}),
  );
  app.post(
    '/api/calls/:id/accept',
    allow('clinical', 'Ring the member', {params}),
    on(acceptCall),
  );
  app.post(
    '/api/calls/:id/join',
    allow('memberOrClinical', 'Join or rejoin, with fresh ICE servers', {
      params,
    }),
    on(joinCall),
  );
  app.post(
    '/api/calls/:id/hang-up',
    allow('memberOrClinical', 'End, cancel or put back a call', {params}),
    on(hangUp),
  );
  app.post(
    '/api/calls/:id/confirm-identity',
    allow('clinical', 'Confirm the photo ID shown on this call', {params}),
    noContent(on(confirmIdentity)),
  );

  context.hub.handle(
    'call.signal',
    {access: 'memberOrClinical', input: signalInput},
    (input, {actor}) => relaySignal(context, actor, input),
  );
  context.reactions.on('member.exporting', async (_, actor) => ({
    calls: await listCalls(context, actor, null),
  }));
  context.deadlines.add((now) => applyCallDeadlines(context, now));
  Object.keys(ROLES_BY_KIND).forEach((kind) =>
    followQueuePositions(context, kind),
  );
};
