import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {documentsQuery} from '../services/documents';

const newestFirst = (a, b) =>
  a.issuedOn + a.createdAt < b.issuedOn + b.createdAt ? 1 : -1;

// The server's documents, with what was added or deleted on this phone.
export const useDocuments = (options) => {
  const query = useQuery({...documentsQuery, ...options});
  const {pending, deletedIds} = useSelector((state) => state.documents);
  const documents = useMemo(() => {
    const hidden = new Set([...deletedIds, ...pending.map(({id}) => id)]);
    return [
      ...pending.map((document) => ({...document, notSynced: true})),
      ...(query.data ?? []).filter(({id}) => !hidden.has(id)),
    ].sort(newestFirst);
  }, [query.data, pending, deletedIds]);
  return {query, documents};
};
