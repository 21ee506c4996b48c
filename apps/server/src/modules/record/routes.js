import {isMember, mayOpenRecord} from '@telehealth/rules/access';
import {
  addendumInput,
  phoneContactInput,
  signInput,
} from '@telehealth/rules/schemas/care';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import {entryInput, newEntryInput} from '@telehealth/rules/schemas/record';
import {notFound} from '../../database/errors.js';
import {allow, noContent, onId} from '../../http/route.js';
import {
  addAddendum,
  listContacts,
  logPhoneCall,
  signContact,
} from './contacts.js';
import {addEntry, editEntry, listEntries, withdrawEntry} from './entries.js';
import {admitRead, listReads} from './readLog.js';

export default async (app, {context}) => {
  const on = onId(context);
  const readRecord = async (actor, memberId) => ({
    contacts: await listContacts(context, actor, memberId),
    entries: await listEntries(context, actor, memberId),
    limited: isMember(actor) && !actor.identityConfirmed,
  });

  app.get(
    '/api/members/:id/record',
    allow('memberOrClinical', 'Contacts and entries, newest first', {params}),
    async (request) => {
      const memberId = request.params.id;
      await admitRead(context, request, {
        memberId,
        subject: 'record',
        allowed: mayOpenRecord(request.actor, memberId),
      });
      return readRecord(request.actor, memberId);
    },
  );
  app.get(
    '/api/members/:id/record-reads',
    allow('member', 'Who has read my record', {params}),
    async (request) => {
      if (request.params.id !== request.actor.id) {
        throw notFound();
      }
      return {items: await listReads(context, request.actor)};
    },
  );

  app.post(
    '/api/contacts',
    allow('clinical', 'Log a phone call', {body: phoneContactInput}),
    ({actor, body}) => logPhoneCall(context, actor, body),
  );
  app.post(
    '/api/contacts/:id/summary',
    allow('clinical', 'Sign a pending contact', {params, body: signInput}),
    on(signContact),
  );
  app.post(
    '/api/contacts/:id/addenda',
    allow('clinical', 'Correct a signed contact', {
      params,
      body: addendumInput,
    }),
    on(addAddendum),
  );

  app.post(
    '/api/members/:id/entries',
    allow('memberOrClinical', 'Add a medicine, vaccine or exam', {
      params,
      body: newEntryInput,
    }),
    on(addEntry),
  );
  app.put(
    '/api/entries/:id',
    allow('memberOrClinical', 'Edit my own entry', {params, body: entryInput}),
    on(editEntry),
  );
  app.delete(
    '/api/entries/:id',
    allow('memberOrClinical', 'Withdraw my own entry', {params}),
    noContent(on(withdrawEntry)),
  );

  context.reactions.on('member.exporting', async (_, actor) => ({
    record: await readRecord(actor, actor.id),
    recordReads: await listReads(context, actor),
  }));
};
