import {useInfiniteQuery} from '@tanstack/react-query';

// A list that GrowingTable extends a page at a time. `load(from)` gives a page,
// whose `next` property says where the following one starts.
export const useGrowingList = ({load, next = 'nextOffset', ...options}) =>
  useInfiniteQuery({
    queryFn: ({pageParam}) => load(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page[next],
    select: ({pages}) => ({items: pages.flatMap(({items}) => items)}),
    ...options,
  });
