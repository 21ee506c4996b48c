import {
  DOCUMENT_MAX_BYTES,
  documentChanges,
} from '@telehealth/rules/schemas/documents';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import {allow, noContent, onId} from '../../http/route.js';
import {sendStoredFile} from '../../http/sendFile.js';
import {openUpload} from '../../http/upload.js';
import {eraseDiscardedFiles} from '../../platform/discardedFiles.js';
import {
  addDocument,
  changeDocument,
  deleteDocument,
  documentToRead,
  eraseDocuments,
  listDocuments,
} from './service.js';

export default async (app, {context}) => {
  const on = onId(context);

  app.get(
    '/api/documents',
    allow('member', 'My prescriptions and certificates'),
    async (request) => ({
      items: await listDocuments(context, request, request.actor.id),
    }),
  );
  app.get(
    '/api/members/:id/documents',
    allow('clinical', 'A member’s documents', {params}),
    async (request) => ({
      items: await listDocuments(context, request, request.params.id),
    }),
  );
  app.post(
    '/api/documents',
    allow('member', 'Store a prescription or certificate'),
    async (request) =>
      addDocument(
        context,
        request.actor,
        await openUpload(request, DOCUMENT_MAX_BYTES),
      ),
  );
  app.get(
    '/api/documents/:id/file',
    allow('memberOrClinical', 'The stored file', {params}),
    async (request, reply) => {
      const {fileId, mime} = await documentToRead(
        context,
        request,
        request.params.id,
      );
      return sendStoredFile(request, reply, context.files, {id: fileId, mime});
    },
  );
  app.patch(
    '/api/documents/:id',
    allow('member', 'Rename, or change the details', {
      params,
      body: documentChanges,
    }),
    on(changeDocument),
  );
  app.delete(
    '/api/documents/:id',
    allow('member', 'Delete a document', {params}),
    noContent(on(deleteDocument)),
  );

  context.reactions.on('member.erased', (tx, memberId) =>
    eraseDocuments(tx, {memberId}),
  );
  context.reactions.on('member.exporting', async (_, actor) => ({
    documents: await listDocuments(context, {actor}, actor.id),
  }));
  eraseDiscardedFiles(context);
};
