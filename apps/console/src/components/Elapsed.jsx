import {Text} from '@mantine/core';
import {useNow} from '../hooks/useNow.js';
import {formatDuration} from '../utils/duration.js';

// A running clock, in bold red past `lateAfterMs`.
export const Elapsed = ({since, lateAfterMs = Infinity, ...props}) => {
  const elapsed = useNow() - new Date(since);
  return (
    <Text
      span
      className="figures"
      {...props}
      {...(elapsed >= lateAfterMs && {c: 'var(--danger)', fw: 800})}>
      {formatDuration(elapsed)}
    </Text>
  );
};
