import {Stack, Text} from '@mantine/core';
import {formatInstant} from '../utils/format.js';

// `at` is an instant, or `on` a calendar date.
export const DatedCard = ({at, on, children, ...props}) => {
  const part = (options) => formatInstant(at ?? `${on}T12:00`, options);
  return (
    <article className="dated-card" {...props}>
      <div className="dated-card-date">
        <Text size="xl" fw={800} lh={1}>
          {part({day: 'numeric'})}
        </Text>
        <Text size="xs">{part({month: 'short'}).replace('.', '')}</Text>
        <Text size="xs" lh={1}>
          {part({year: 'numeric'})}
        </Text>
      </div>
      <Stack gap="xs" p="sm" flex={1} miw={0}>
        {children}
      </Stack>
    </article>
  );
};
