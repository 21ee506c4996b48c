import {useQuery} from '@tanstack/react-query';
import {MINUTE, SECOND} from '@telehealth/rules/dates';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useForeground} from '../../hook/useForeground';
import {useOffline} from '../../hook/useOffline';
import {documentsQuery} from '../../services/documents';
import {selectUnsent, syncDocuments} from '../../store/documents/sync';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 2 * MINUTE;

// Returns the function that stops the retries.
const keepSyncing = () => {
  let timer;
  const attempt = (wait) => {
    syncDocuments();
    timer = setTimeout(() => attempt(Math.min(2 * wait, LONGEST_RETRY)), wait);
  };
  attempt(FIRST_RETRY);
  return () => clearTimeout(timer);
};

// Sends what is waiting, whichever screen is open.
const DocumentSync = () => {
  const queue = useSelector((state) => state.documents);
  const offline = useOffline();
  const inFront = useForeground();
  // Fetched without waiting for its screen, so that it is there offline.
  useQuery(documentsQuery);

  useEffect(() => {
    const waiting = selectUnsent(queue).length + queue.deletedIds.length;
    return waiting && inFront && !offline ? keepSyncing() : undefined;
  }, [queue, inFront, offline]);
  return null;
};

export default DocumentSync;
