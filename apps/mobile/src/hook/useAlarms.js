import {useQuery} from '@tanstack/react-query';
import {mergeRows, monthOf} from '@telehealth/rules/alarms/log';
import {SECOND} from '@telehealth/rules/dates';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {currentMoment} from '../services/alarms/moment';
import {archivedRowsQuery} from '../services/alarms/queries';
import {selectBook} from '../store/alarms';
import {useNow} from './useNow';

export const useBook = () => useSelector(selectBook);

// The phone's time and zone, with a new render often enough to show a dose come due.
export const useMoment = () => {
  useNow(10 * SECOND);
  return currentMoment();
};

// The log's rows in some months (YYYY-MM), from the archive and the book together.
export const useLogOf = (months) => {
  const {log} = useBook();
  const query = useQuery(archivedRowsQuery(months, log));
  const wanted = months.join();
  const data = useMemo(
    () =>
      query.data &&
      mergeRows(
        query.data,
        log.filter((row) => wanted.includes(monthOf(row))),
      ),
    [query.data, log, wanted],
  );
  return {data, error: query.error, refetch: query.refetch};
};
