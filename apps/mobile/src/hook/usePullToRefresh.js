import {useState} from 'react';
import {connected} from '../services/connection';

// The `refreshing` and `onRefresh` of a list. With no network a refetch would
// wait for one, so the spinner is not shown.
export const usePullToRefresh = (refresh) => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(connected.get());
    try {
      await refresh();
    } finally {
      setRefreshing(false);
    }
  };
  return {refreshing, onRefresh};
};
