import {useQuery} from '@tanstack/react-query';
import {threadQuery} from '../services/chat';
import {useMember} from './useAccount';

export const useUnread = (threadId) => {
  const {data} = useQuery({...threadQuery(threadId), enabled: !!threadId});
  return data ? data.lastSeq - data.memberReadSeq : 0;
};

export const useCareUnread = () => useUnread(useMember()?.careThreadId);
