import {useEffect} from 'react';
import {useCallUpdates} from '../../hook/useCallUpdates';
import {useChatNews} from '../../hook/useChatNews';
import {useSocket} from '../../hook/useSocket';
import {runOutbox} from '../../store/chat/outbox';

// Everything that follows the server while the member is signed in.
const LiveLink = () => {
  useSocket();
  useChatNews();
  useCallUpdates();
  useEffect(runOutbox, []);
  return null;
};

export default LiveLink;
