import {useWindowEvent} from '@mantine/hooks';
import {useEffect, useRef} from 'react';
import {useStore} from '../../hooks/useStore.js';

const useStream = (stream) => {
  const element = useRef(null);
  useEffect(() => {
    if (element.current) {
      element.current.srcObject = stream;
    }
  }, [stream]);
  return element;
};

export const Picture = ({stream, ...props}) => (
  <video ref={useStream(stream)} autoPlay playsInline muted {...props} />
);

export const RemoteSound = ({connection}) => {
  const stream = useStore(connection)?.remoteAudio ?? null;
  const element = useStream(stream);
  // After a reload, the browser may hold the sound back until a click.
  useWindowEvent(
    'click',
    () => stream && element.current.paused && element.current.play(),
  );
  return <audio ref={element} autoPlay />;
};
