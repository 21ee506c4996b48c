import {Text} from '@mantine/core';

// A value over its quieter detail, as in a table cell or a list row.
export const TwoLines = ({first, second, ...props}) => (
  <>
    <Text {...props}>{first}</Text>
    <Text size="xs" c="dimmed">
      {second}
    </Text>
  </>
);
