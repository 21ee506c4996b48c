import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {
  hasPermission,
  requestPermission,
} from '../../../services/device/permissions';
import {currentPosition} from '../../../services/device/position';

const locate = async () => {
  const allowed = await hasPermission('location');
  return {denied: !allowed, position: allowed ? await currentPosition() : null};
};

// Asks once, as the screen opens. Coming back from Settings only checks again.
export const useWhereabouts = () => {
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    const done = () => setAsked(true);
    requestPermission('location').then(done, done);
  }, []);
  const {data, isPending, isFetching, refetch} = useQuery({
    queryKey: ['whereabouts'],
    queryFn: locate,
    enabled: asked,
    networkMode: 'always',
    gcTime: 0,
  });
  return {...data, locating: isPending || isFetching, retry: refetch};
};
