import {isClinical} from '@telehealth/rules/access';
import {dutyInput} from '@telehealth/rules/schemas/care';
import {allow, noContent} from '../../http/route.js';
import {watchAbsences} from './absence.js';
import {relayQueueChanges} from './announce.js';
import {setDuty} from './duty.js';
import {markSeen, readAvailability} from './presence.js';
import {clearFromQueue, readQueue} from './queue.js';

export default async (app, {context}) => {
  app.get(
    '/api/availability',
    allow('signedIn', 'Whether anyone is on duty'),
    () => readAvailability(context),
  );
  app.get(
    '/api/queue',
    allow('clinical', 'The work waiting for my role'),
    ({actor}) => readQueue(context, actor),
  );
  app.put(
    '/api/me/duty',
    allow('clinical', 'Go on or off duty', {body: dutyInput}),
    noContent(({actor, body}) => setDuty(context, actor, body.onDuty)),
  );

  context.hub.onConnect(
    (actor) => isClinical(actor) && markSeen(context, [actor.id]),
  );
  context.reactions.on('member.erased', clearFromQueue);
  relayQueueChanges(context);
  watchAbsences(context);
};
