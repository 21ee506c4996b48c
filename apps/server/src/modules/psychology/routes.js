import {signInput} from '@telehealth/rules/schemas/care';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import * as inputs from '@telehealth/rules/schemas/psychology';
import {allow, onId} from '../../http/route.js';
import {
  bookSession,
  cancelAllOf,
  cancelBooking,
  confirmSession,
  rescheduleSession,
} from './booking.js';
import {watchSessionDeadlines} from './deadlines.js';
import {readNotes, saveNotes} from './notes.js';
import {latestItems, readPersonal, savePersonal} from './personal.js';
import {endSession, joinSession} from './room.js';
import {
  listPsychologists,
  listSlots,
  readSchedule,
  saveSchedule,
} from './schedules.js';
import {listSessions} from './sessions.js';

export default async (app, {context}) => {
  const on = onId(context);
  const saving = (kind) => (request) =>
    savePersonal(context, request, request.params.id, kind, request.body);

  app.get(
    '/api/psychologists',
    allow('member', 'Who can be booked, the last one seen first'),
    async ({actor}) => ({items: await listPsychologists(context, actor)}),
  );
  app.get(
    '/api/me/schedule',
    allow('psychologist', 'My profile and weekly hours'),
    ({actor}) => readSchedule(context, actor),
  );
  app.put(
    '/api/me/schedule',
    allow('psychologist', 'Set my profile and weekly hours', {
      body: inputs.scheduleInput,
    }),
    ({actor, body}) => saveSchedule(context, actor, body),
  );

  app.get(
    '/api/sessions/slots',
    allow('activeMemberOrPsychologist', 'Free times', {
      querystring: inputs.slotsInput,
    }),
    async ({actor, query}) => ({items: await listSlots(context, actor, query)}),
  );
  app.get(
    '/api/sessions',
    allow('memberOrPsychologist', 'My sessions, oldest first', {
      querystring: inputs.agendaInput,
    }),
    async ({actor, query}) => ({
      items: await listSessions(context, actor, query),
    }),
  );
  app.post(
    '/api/sessions',
    allow('activeMemberOrPsychologist', 'Request a slot, once or weekly', {
      body: inputs.bookingInput,
    }),
    ({actor, body}) => bookSession(context, actor, body),
  );
  app.post(
    '/api/sessions/:id/confirm',
    allow('psychologist', 'Confirm a request', {params}),
    on(confirmSession),
  );
  app.post(
    '/api/sessions/:id/cancel',
    allow('memberOrPsychologist', 'Cancel, withdraw or decline', {
      params,
      body: inputs.cancelInput,
    }),
    on(cancelBooking),
  );
  app.post(
    '/api/sessions/:id/reschedule',
    allow('activeMember', 'Move to another slot', {
      params,
      body: inputs.rescheduleInput,
    }),
    on(rescheduleSession),
  );
  app.post(
    '/api/sessions/:id/join',
    allow('activeMemberOrPsychologist', 'Enter the waiting room', {params}),
    on(joinSession),
  );
  app.post(
    '/api/sessions/:id/end',
    allow('psychologist', 'End with the summary', {params, body: signInput}),
    on(endSession),
  );
  app.get(
    '/api/sessions/:id/notes',
    allow('psychologist', 'My private notes', {params}),
    on(readNotes),
  );
  app.put(
    '/api/sessions/:id/notes',
    allow('psychologist', 'Save my private notes', {
      params,
      body: inputs.notesInput,
    }),
    on(saveNotes),
  );

  const personal = '/api/members/:id/psychology';
  app.get(
    personal,
    allow(
      'memberOrPsychologist',
      'Consent, emergency contact and safety plan',
      {params},
    ),
    (request) => readPersonal(context, request, request.params.id),
  );
  app.put(
    `${personal}/consent`,
    allow('memberOrPsychologist', 'Record consent', {
      params,
      body: inputs.consentInput,
    }),
    saving('consent'),
  );
  app.put(
    `${personal}/emergency-contact`,
    allow('memberOrPsychologist', 'Set the emergency contact', {
      params,
      body: inputs.emergencyContactInput,
    }),
    saving('emergencyContact'),
  );
  app.delete(
    `${personal}/emergency-contact`,
    allow('memberOrPsychologist', 'Remove the emergency contact', {params}),
    (request) =>
      savePersonal(
        context,
        request,
        request.params.id,
        'emergencyContact',
        null,
      ),
  );
  app.put(
    `${personal}/safety-plan`,
    allow('psychologist', 'Write the safety plan', {
      params,
      body: inputs.safetyPlanInput,
    }),
    saving('safetyPlan'),
  );

  const {reactions} = context;
  reactions.on('member.erased', (tx, memberId) =>
    cancelAllOf(tx, {memberId}, 'member'),
  );
  reactions.on('member.exporting', async (_, actor) => ({
    sessions: await listSessions(context, actor, {}),
    psychology: await latestItems(context, actor, actor.id),
  }));
  watchSessionDeadlines(context);
};
