import {idParams as params} from '@telehealth/rules/schemas/fields';
import {allow, noContent, onId} from '../../http/route.js';
import {
  carryOutDeletion,
  exportMyData,
  listDeletionRequests,
  setDeletionRequest,
} from './service.js';

export default async (app, {context}) => {
  app.get(
    '/api/me/export',
    allow('member', 'Everything this login may see, as JSON'),
    ({actor}) => exportMyData(context, actor),
  );
  app.post(
    '/api/me/deletion-request',
    allow('member', 'Ask for the account to be deleted'),
    noContent(({actor}) =>
      setDeletionRequest(context, actor, context.clock.now()),
    ),
  );
  app.delete(
    '/api/me/deletion-request',
    allow('member', 'Withdraw the deletion request'),
    noContent(({actor}) => setDeletionRequest(context, actor, null)),
  );
  app.get(
    '/api/deletion-requests',
    allow('admin', 'Open deletion requests'),
    async () => ({items: await listDeletionRequests(context)}),
  );
  app.post(
    '/api/deletion-requests/:id/carry-out',
    allow('admin', 'Erase the login and documents, and seal the record', {
      params,
    }),
    noContent(onId(context)(carryOutDeletion)),
  );
};
