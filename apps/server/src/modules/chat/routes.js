import * as inputs from '@telehealth/rules/schemas/care';
import {id, idParams as params} from '@telehealth/rules/schemas/fields';
import {allow, noContent, onId} from '../../http/route.js';
import {readImage, storeImage} from './images.js';
import {exportChats, pageMessages, relayTyping} from './messages.js';
import {createSender} from './send.js';
import {
  claimThread,
  closeThread,
  handOverThread,
  markRead,
  readableThread,
  showThread,
} from './threads.js';

export default async (app, {context}) => {
  const {db, clock, hub} = context;
  const on = onId(context);
  const send = createSender(context);

  context.reactions.on('member.exporting', async (_, actor) => ({
    chats: await exportChats(context, actor),
  }));

  hub.handle(
    'message.send',
    {access: 'activeMemberOrClinical', input: inputs.messageInput},
    (input, peer) => send({input, actor: peer.actor, socketId: peer.id}),
  );
  hub.handle(
    'typing',
    {access: 'activeMemberOrClinical', input: inputs.typingInput},
    (input, {actor}) => relayTyping(context, actor, input),
  );

  app.post(
    '/api/disclaimers',
    allow('member', 'Record that a disclaimer was accepted', {
      body: inputs.disclaimerInput,
    }),
    noContent(({actor, body}) =>
      db
        .insertInto('disclaimerAcceptances')
        .values({...body, loginId: actor.loginId, acceptedAt: clock.now()})
        .execute(),
    ),
  );

  app.get(
    '/api/threads/:id',
    allow('memberOrClinical', 'A chat’s state', {params}),
    async (request) =>
      showThread(
        await readableThread(context, request.actor, request.params.id),
      ),
  );
  app.get(
    '/api/threads/:id/messages',
    allow('memberOrClinical', 'A page of messages', {
      params,
      querystring: inputs.messagePageInput,
    }),
    (request) =>
      pageMessages(context, request, request.params.id, request.query),
  );
  app.post(
    '/api/threads/:id/images',
    allow('activeMemberOrClinical', 'Upload a photo as multipart `file`', {
      params,
    }),
    (request) => storeImage(context, request, request.params.id),
  );
  app.get(
    '/api/threads/:id/images/:imageId',
    allow('memberOrClinical', 'A photo', {
      params: params.extend({imageId: id}),
    }),
    async (request, reply) => {
      const image = await readImage(context, request, request.params);
      return reply.type('image/jpeg').send(image);
    },
  );
  app.post(
    '/api/threads/:id/read',
    allow('memberOrClinical', 'Mark messages as read', {
      params,
      body: inputs.readUpToInput,
    }),
    noContent(on(markRead)),
  );

  app.post(
    '/api/threads/:id/claim',
    allow('clinical', 'Take a waiting chat, or open the one of my call', {
      params,
    }),
    on(claimThread),
  );
  app.post(
    '/api/threads/:id/hand-over',
    allow('clinical', 'Pass a chat to a colleague or the Queue', {
      params,
      body: inputs.handOverInput,
    }),
    on(handOverThread),
  );
  app.post(
    '/api/threads/:id/close',
    allow('clinical', 'Close a chat with its summary', {
      params,
      body: inputs.closeChatInput,
    }),
    on(closeThread),
  );
};
