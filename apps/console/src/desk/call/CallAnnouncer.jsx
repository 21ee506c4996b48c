import {VisuallyHidden} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

// Tells a screen reader of the call's start and end, on any page and behind the lock.
export const CallAnnouncer = ({call}) => {
  const {t} = useTranslation();
  const [phase, setPhase] = useState(null);
  const current = call?.state ?? (phase && 'over');
  if (current !== phase) {
    setPhase(current);
  }
  return (
    <VisuallyHidden role="status">
      {phase && t(`call.phases.${phase}`)}
    </VisuallyHidden>
  );
};
