import {isMember, mayOpenRecord} from '@telehealth/rules/access';
import {
  addendumInput,
  phoneContactInput,
  signInput,
} from '@telehealth/rules/schemas/care';
import {idParams} from '@telehealth/rules/schemas/fields';
import {notFound} from '../../database/errors.js';
import {allow} from '../../http/route.js';
import {
  addAddendum,
  listContacts,
  logPhoneCall,
  signContact,
} from './contacts.js';
import {admitRead, listReads} from './readLog.js';

export default async (app, {context}) => {
  app.get(
    '/api/members/:id/record',
    allow('memberOrClinical', 'Contacts and entries, newest first', {
      params: idParams,
    }),
    async (request) => {
      const {actor} = request;
      const memberId = request.params.id;
      await admitRead(context, request, {
        memberId,
        subject: 'record',
        allowed: mayOpenRecord(actor, memberId),
      });
      return {
        contacts: await listContacts(context, actor, memberId),
        entries: [],
        limited: isMember(actor) && !actor.identityConfirmed,
      };
    },
  );
  app.get(
    '/api/members/:id/record-reads',
    allow('member', 'Who has read my record', {params: idParams}),
    async ({actor, params}) => {
      if (params.id !== actor.id) {
        throw notFound();
      }
      return {items: await listReads(context, actor)};
    },
  );

  app.post(
    '/api/contacts',
    allow('clinical', 'Log a phone call', {body: phoneContactInput}),
    ({actor, body}) => logPhoneCall(context, actor, body),
  );
  app.post(
    '/api/contacts/:id/summary',
    allow('clinical', 'Sign a pending contact', {
      params: idParams,
      body: signInput,
    }),
    ({actor, params, body}) => signContact(context, actor, params.id, body),
  );
  app.post(
    '/api/contacts/:id/addenda',
    allow('clinical', 'Correct a signed contact', {
      params: idParams,
      body: addendumInput,
    }),
    ({actor, params, body}) => addAddendum(context, actor, params.id, body),
  );
};
