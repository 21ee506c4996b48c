import {Problem} from '@telehealth/rules/problems';
import {store} from '..';
import {hasFile} from '../../services/device/files';
import {
  deleteDocument,
  documentsQuery,
  fileNameOf,
  patchDocument,
  uploadDocument,
} from '../../services/documents';
import {queryClient} from '../../services/queries';
import {token} from '../../services/token';
import {deletionAcknowledged, pendingChanged, pendingRemoved} from '.';

const TRY_AGAIN_STATUSES = [401, 408, 429];

const isFinal = ({status}) =>
  status >= 400 && status < 500 && !TRY_AGAIN_STATUSES.includes(status);

export const findPending = (id) =>
  store.getState().documents.pending.find((document) => document.id === id);

// Puts `stored` in the place of `id` in the kept list; nothing removes it.
export const replaceListed = (id, stored) => {
  queryClient.setQueryData(documentsQuery.queryKey, (documents = []) => [
    ...documents.filter((document) => document.id !== id),
    ...(stored ? [stored] : []),
  ]);
  // This also drops an older answer that is still on its way.
  queryClient.invalidateQueries(documentsQuery);
};

const sendDeletion = async (id) => {
  await deleteDocument(id).catch((error) => {
    if (!isFinal(error)) {
      throw error;
    }
  });
  if (store.getState().documents.deletedIds.includes(id)) {
    replaceListed(id, null);
    store.dispatch(deletionAcknowledged(id));
  }
};

const sendDocument = async (document) => {
  const {id} = document;
  if (!(await hasFile(fileNameOf(document)))) {
    throw new Problem('file_unreadable');
  }
  let stored = await uploadDocument(document);
  // The member may have renamed it since the upload that the server kept.
  while (findPending(id) && findPending(id).title !== stored.title) {
    stored = await patchDocument(id, {title: findPending(id).title});
  }
  if (findPending(id)) {
    replaceListed(id, stored);
    store.dispatch(pendingRemoved(id));
  }
};

// A refused document stays on the phone with its reason, and holds up no other.
const sendOrMarkRefused = (document) =>
  sendDocument(document).catch((error) => {
    if (!isFinal(error)) {
      throw error;
    }
    const {code, details} = error;
    store.dispatch(pendingChanged({id: document.id, refusal: {code, details}}));
  });

export const selectUnsent = ({pending}) =>
  pending.filter(({refusal}) => !refusal);

// Deletions go first, since they make room under the limit.
const sendAll = async () => {
  while (token.get()) {
    const queue = store.getState().documents;
    const [deletedId] = queue.deletedIds;
    const [document] = selectUnsent(queue);
    if (deletedId) {
      await sendDeletion(deletedId);
    } else if (document) {
      await sendOrMarkRefused(document);
    } else {
      return;
    }
  }
};

let running = null;

// Stops at the first passing failure; what is left waits for the next call.
export const syncDocuments = () => {
  running ??= sendAll()
    .catch(() => {})
    .finally(() => {
      running = null;
    });
  return running;
};
