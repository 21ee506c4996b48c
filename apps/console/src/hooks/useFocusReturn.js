import {useEffect, useState} from 'react';

// Mantine returns focus when a modal closes, but not when it unmounts.
export const useFocusReturn = () => {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => opener?.focus(), [opener]);
};
