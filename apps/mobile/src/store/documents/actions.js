import uuid from 'react-native-uuid';
import {flushStore, store} from '..';
import {serverNow} from '../../services/clock';
import {keepFile, removeFile} from '../../services/device/files';
import {fileNameOf, patchDocument} from '../../services/documents';
import {documentDeleted, documentQueued, pendingChanged} from '.';
import {findPending, replaceListed} from './sync';

export const addDocument = async (fields, {picked, mime, sizeBytes}) => {
  const document = {
    ...fields,
    id: uuid.v4(),
    mime,
    sizeBytes,
    createdAt: new Date(serverNow()).toISOString(),
  };
  await keepFile(picked, fileNameOf(document));
  store.dispatch(documentQueued(document));
  // The store tells the member of a failed write, and the upload still goes.
  await flushStore().catch(() => {});
};

export const renameDocument = async (id, title) => {
  if (findPending(id)) {
    store.dispatch(pendingChanged({id, title}));
  } else {
    replaceListed(id, await patchDocument(id, {title}));
  }
};

export const retryDocument = (id) =>
  store.dispatch(pendingChanged({id, refusal: null}));

export const removeDocument = async (document) => {
  store.dispatch(documentDeleted(document.id));
  await flushStore();
  await removeFile(fileNameOf(document));
};
