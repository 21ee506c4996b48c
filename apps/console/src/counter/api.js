import {createApi} from '@telehealth/client/api';
import {queryClient} from '../services/queryClient.js';
import {notifyProblem} from '../utils/notify.js';

// localStorage: the key belongs to the till, and outlives each shift.
const STORED_KEY = 'counterKey';

const storedKey = () => localStorage.getItem(STORED_KEY);

export const setKey = (key) => {
  if (key) {
    localStorage.setItem(STORED_KEY, key);
  } else {
    localStorage.removeItem(STORED_KEY);
  }
  queryClient.resetQueries();
};

export const api = createApi({
  getToken: storedKey,
  onSignedOut: () => {
    setKey(null);
    notifyProblem({code: 'counter_key_invalid'});
  },
});

export const counterQuery = {
  queryKey: ['counter'],
  queryFn: () => (storedKey() ? api.get('/api/counter') : null),
  refetchOnWindowFocus: true,
};

export const searchMedicines = (q) => api.get('/api/medicines', {q, limit: 8});
