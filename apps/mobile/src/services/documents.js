import {extensionOf} from '@telehealth/rules/documentFile';
import {api} from './api';
import {
  downloadFile,
  fileForUpload,
  fileUri,
  hasFile,
  removeFile,
} from './device/files';
import {KEEP_OFFLINE, queryClient} from './queries';
import {token} from './token';

const PATH = '/api/documents';

export const fileNameOf = (document) =>
  `documents/${document.id}.${extensionOf(document)}`;

export const documentsQuery = {
  queryKey: ['documents'],
  queryFn: async ({queryKey}) => {
    // Read before asking, so that an upload that ends meanwhile keeps its file.
    const known = queryClient.getQueryData(queryKey) ?? [];
    const {items} = await api.get(PATH);
    const ids = new Set(items.map(({id}) => id));
    const deletedElsewhere = known.filter(({id}) => !ids.has(id));
    await Promise.allSettled(deletedElsewhere.map(fileNameOf).map(removeFile));
    return items;
  },
  ...KEEP_OFFLINE,
};

export const uploadDocument = async (document) => {
  const {id, kind, title, issuedOn, issuer, notes, mime} = document;
  return api.upload(
    PATH,
    {id, kind, title, issuedOn, issuer, notes},
    await fileForUpload(fileNameOf(document), mime),
  );
};

export const patchDocument = (id, changes) =>
  api.patch(`${PATH}/${id}`, changes);

export const deleteDocument = (id) => api.delete(`${PATH}/${id}`);

// Fetched once; after that it opens from the phone, with or without a network.
export const documentFileQuery = (document) => ({
  queryKey: ['documentFile', document.id],
  queryFn: async () => {
    const name = fileNameOf(document);
    if (!(await hasFile(name))) {
      await downloadFile(name, {
        url: api.absoluteUrl(`${PATH}/${document.id}/file`),
        headers: api.authHeaders(),
      });
      // The download may have outlasted a sign-out and its wipe.
      if (!token.get()) {
        await removeFile(name);
      }
    }
    return fileUri(name);
  },
  networkMode: 'always',
});
