import {Badge} from '@mantine/core';

export const CountBadge = ({count, ...props}) =>
  count > 0 && (
    <Badge
      component="span"
      variant="filled"
      radius="xl"
      px={8}
      h={22}
      {...props}>
      {count}
    </Badge>
  );
