import {api} from './api';

// Something added between two pages pushes an item onto both.
const joinPages = ({pages}) => ({
  ...pages[0],
  items: [
    ...new Map(
      pages.flatMap(({items}) => items).map((item) => [item.id, item]),
    ).values(),
  ],
});

// For useInfiniteQuery: its data is the first page's answer with every page's items.
export const paged = (url, params) => ({
  queryFn: ({pageParam: offset, signal}) =>
    api.get(url, {...params, offset}, {signal}),
  initialPageParam: 0,
  getNextPageParam: ({nextOffset}) => nextOffset,
  select: joinPages,
});
