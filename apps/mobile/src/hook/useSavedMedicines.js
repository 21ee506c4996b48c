import {useMutation, useQuery} from '@tanstack/react-query';
import {
  removeSavedMedicine,
  saveMedicine,
  savedMedicinesQuery,
} from '../services/medicines';
import {queryClient} from '../services/queries';
import {toastProblem} from '../utils/problems';

export const useSavedMedicines = () => useQuery(savedMedicinesQuery);

// `mutate({id, saved})` adds a medicine to My medicines or takes it out.
export const useSetSaved = () =>
  useMutation({
    mutationFn: ({id, saved}) =>
      (saved ? saveMedicine : removeSavedMedicine)(id),
    onSuccess: async (list) => {
      // A slower read from before the change must not replace this list.
      await queryClient.cancelQueries(savedMedicinesQuery);
      queryClient.setQueryData(savedMedicinesQuery.queryKey, list);
    },
    onError: toastProblem,
  });
