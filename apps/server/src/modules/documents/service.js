import {buffer} from 'node:stream/consumers';
import {
  mayOpenRecord,
  mayReadRecordItem,
  memberMaySee,
} from '@telehealth/rules/access';
import {Problem, parseOrRefuse} from '@telehealth/rules/problems';
import {
  DOCUMENT_TYPES,
  MAX_DOCUMENTS,
  documentInput,
} from '@telehealth/rules/schemas/documents';
import {fileTypeFromBuffer} from 'file-type';
import {notFound} from '../../database/errors.js';
import {atomic, inTransaction} from '../../database/transaction.js';
import {discardFiles} from '../../platform/discardedFiles.js';
import {lockMember} from '../members/lock.js';
import {admitRead, isSealed} from '../record/readLog.js';

const showDocument = ({loginId, fileId, ...document}) => ({
  ...document,
  fileUri: `/api/documents/${document.id}/file`,
});

const findDocument = (db, id) =>
  db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

const ownDocument = async (db, actor, id) => {
  const document = await findDocument(db, id);
  if (!document || !memberMaySee(actor, document)) {
    throw notFound();
  }
  return document;
};

const saveDetails = async (db, actor, id, details) => {
  await ownDocument(db, actor, id);
  return db
    .updateTable('documents')
    .set({id, ...details})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
};

export const listDocuments = async (context, asker, memberId) => {
  await admitRead(context, asker, {
    memberId,
    subject: 'documents',
    allowed: mayOpenRecord(asker.actor, memberId),
  });
  const documents = await context.db
    .selectFrom('documents')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('issuedOn', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return documents
    .filter((document) => mayReadRecordItem(asker.actor, document))
    .map(showDocument);
};

// The member is locked, so parallel uploads count one at a time.
const register =
  (actor, details, file) =>
  async ({db, clock}) => {
    await lockMember(db, actor.id);
    if (await isSealed(db, actor.id)) {
      throw new Problem('not_signed_in');
    }
    if (details.id && (await findDocument(db, details.id))) {
      return saveDetails(db, actor, details.id, details);
    }
    const {count} = await db
      .selectFrom('documents')
      .select(db.fn.countAll().as('count'))
      .where('memberId', '=', actor.id)
      .executeTakeFirst();
    if (count >= MAX_DOCUMENTS) {
      throw new Problem('too_many_documents');
    }
    return db
      .insertInto('documents')
      .values({
        ...details,
        ...file,
        memberId: actor.id,
        loginId: actor.loginId,
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirst();
  };

// Sending the same id again keeps the first file, under the details now sent.
export const addDocument = async (context, actor, {fields, chunks}) => {
  const bytes = await buffer(chunks);
  const details = parseOrRefuse(documentInput, fields);
  const mime = (await fileTypeFromBuffer(bytes))?.mime;
  if (!DOCUMENT_TYPES.includes(mime)) {
    throw new Problem('document_type');
  }
  const fileId = await context.files.save(bytes);
  const document = await inTransaction(
    context,
    register(actor, details, {fileId, mime, sizeBytes: bytes.length}),
  ).catch(async (error) => {
    // After any other failure the row may have been committed, so its file stays.
    if (error instanceof Problem) {
      await context.files.remove(fileId);
    }
    throw error;
  });
  if (document.fileId !== fileId) {
    await context.files.remove(fileId);
  }
  return showDocument(document);
};

export const documentToRead = async (context, asker, id) => {
  const document = await findDocument(context.db, id);
  if (!document) {
    throw notFound();
  }
  await admitRead(context, asker, {
    memberId: document.memberId,
    subject: 'documents',
    allowed: mayReadRecordItem(asker.actor, document),
  });
  return document;
};

export const changeDocument = async ({db}, actor, id, changes) =>
  showDocument(await saveDetails(db, actor, id, changes));

export const eraseDocuments = async (context, filter) => {
  const erased = await context.db
    .deleteFrom('documents')
    .where((eb) => eb.and(filter))
    .returning('fileId')
    .execute();
  await discardFiles(
    context,
    erased.map(({fileId}) => fileId),
  );
};

export const deleteDocument = atomic(async (context, actor, id) => {
  await ownDocument(context.db, actor, id);
  await eraseDocuments(context, {id});
});
