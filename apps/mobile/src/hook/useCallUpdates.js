import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {listenTo} from '../services/socket';
import {queueMoved, signInEnded} from '../store/call';
import {noteCall, recordDisclaimers, refreshCalls} from '../store/call/actions';
import {useForeground} from './useForeground';

// Follows the member's call on the server, also one from before the app opened.
export const useCallUpdates = () => {
  const dispatch = useDispatch();
  const inFront = useForeground();

  useEffect(() => {
    const stop = listenTo({
      'call.changed': noteCall,
      'call.position': (place) => dispatch(queueMoved(place)),
      connected: () => {
        refreshCalls();
        recordDisclaimers();
      },
    });
    return () => {
      stop();
      dispatch(signInEnded());
    };
  }, [dispatch]);

  useEffect(() => {
    if (inFront) {
      refreshCalls();
    }
  }, [inFront]);
};
