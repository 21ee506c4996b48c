import {useAction} from '../hooks/useAction.js';
import {useMe} from '../hooks/useMe.js';
import {api} from '../services/api.js';
import {useDesk} from './context.js';
import {setDuty} from './duty.js';

// Claims a waiting chat or accepts a waiting call. Whoever does so is on duty,
// unless it is their own booked session.
export const useTakeWork = () => {
  const {onDuty} = useMe();
  const {line} = useDesk();
  return useAction(
    async ({type, work, booked}) => {
      if (!onDuty && !booked) {
        await setDuty(true);
      }
      if (type === 'chat') {
        await api.post(`/api/threads/${work.id}/claim`);
      } else {
        await api.post(`/api/calls/${work.id}/accept`);
        line.answerHere(work.id);
      }
    },
    {refresh: 'queue'},
  );
};
