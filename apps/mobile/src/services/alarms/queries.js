import {checkNotifications} from '../device/notifications';
import {readMonth} from './archive';

// These read the phone, so they run with no network, and afresh each time.
const ON_THE_PHONE = {
  networkMode: 'always',
  staleTime: 0,
  gcTime: 0,
  retry: false,
  refetchOnWindowFocus: 'always',
};

export const notificationChecksQuery = {
  ...ON_THE_PHONE,
  queryKey: ['notificationChecks'],
  queryFn: checkNotifications,
};

// `log` is the book's. Its first row changes when rows move to the archive.
export const archivedRowsQuery = (months, log) => ({
  ...ON_THE_PHONE,
  queryKey: ['alarmLog', months, log[0]?.at],
  queryFn: async () => (await Promise.all(months.map(readMonth))).flat(),
  structuralSharing: false,
});
