import {useState} from 'react';

// What a ListFilter and its table's pager have chosen.
export const useListFilter = () => {
  const [filter, setFilter] = useState({q: '', show: '', page: 1});
  return {
    ...filter,
    isSet: Boolean(filter.q || filter.show),
    change: (changes) =>
      setFilter((current) => ({...current, page: 1, ...changes})),
  };
};
