import {useQuery} from '@tanstack/react-query';
import {cardStanding} from '@telehealth/rules/card';
import {cardQuery} from '../services/account';
import {useNow} from './useNow';

export const useCard = (options) => {
  const query = useQuery({...cardQuery, ...options});
  const now = useNow();
  return {query, standing: query.data && cardStanding(query.data, now)};
};
