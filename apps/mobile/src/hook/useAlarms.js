import {useQuery} from '@tanstack/react-query';
import {mergeRows, monthOf} from '@telehealth/rules/alarms/log';
import {SECOND} from '@telehealth/rules/dates';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {readMonth} from '../services/alarms/archive';
import {currentMoment} from '../services/alarms/moment';
import {checkNotifications} from '../services/device/notifications';
import {selectBook} from '../store/alarms';
import {useNow} from './useNow';

// These queries read the phone, so they run with no network, and afresh each time.
const ON_THE_PHONE = {
  networkMode: 'always',
  staleTime: 0,
  gcTime: 0,
  retry: false,
  refetchOnWindowFocus: 'always',
};

export const useBook = () => useSelector(selectBook);

// The phone's time and zone, with a new render often enough to show a dose come due.
export const useMoment = () => {
  useNow(10 * SECOND);
  return currentMoment();
};

export const useNotificationChecks = () =>
  useQuery({
    ...ON_THE_PHONE,
    queryKey: ['notificationChecks'],
    queryFn: checkNotifications,
  });

// The log's rows in some months (YYYY-MM), from the archive and the book together.
export const useLogOf = (months) => {
  const {log} = useBook();
  const query = useQuery({
    ...ON_THE_PHONE,
    // The book's first row changes when rows move to the archive.
    queryKey: ['alarmLog', months, log[0]?.at],
    queryFn: async () => (await Promise.all(months.map(readMonth))).flat(),
    structuralSharing: false,
  });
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
