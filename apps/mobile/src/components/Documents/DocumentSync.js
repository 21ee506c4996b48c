import {useQuery} from '@tanstack/react-query';
import {SECOND} from '@telehealth/rules/dates';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useForeground} from '../../hook/useForeground';
import {useOffline} from '../../hook/useOffline';
import {documentsQuery} from '../../services/documents';
import {selectUnsent, syncDocuments} from '../../store/documents/sync';

const RETRY_INTERVAL = 20 * SECOND;

// Sends what is waiting, whichever screen is open.
const DocumentSync = () => {
  const queue = useSelector((state) => state.documents);
  const offline = useOffline();
  const inFront = useForeground();
  // Marks the list as kept offline before an upload first writes to it.
  useQuery({...documentsQuery, enabled: false});

  useEffect(() => {
    const waiting = selectUnsent(queue).length + queue.deletedIds.length;
    if (waiting && inFront && !offline) {
      syncDocuments();
      const timer = setInterval(syncDocuments, RETRY_INTERVAL);
      return () => clearInterval(timer);
    }
  }, [queue, inFront, offline]);
  return null;
};

export default DocumentSync;
