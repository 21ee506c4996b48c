import {useMutation} from '@tanstack/react-query';
import {refetch} from '../services/queryClient.js';
import {notifyDone, notifyProblem} from '../utils/notify.js';

// A button's request: shows its failure, and refetches the queries named `refresh` either way.
export const useAction = (mutationFn, {refresh, done, onSuccess} = {}) =>
  useMutation({
    mutationFn,
    onError: notifyProblem,
    onSuccess: (...result) => {
      if (done) {
        notifyDone(done);
      }
      return onSuccess?.(...result);
    },
    onSettled: () => refresh && refetch(refresh),
  });
