import {Group} from '@mantine/core';

export const Strip = (props) => (
  <Group
    role="status"
    justify="center"
    gap="sm"
    px="lg"
    py="xs"
    fw={700}
    bg="var(--warning-wash)"
    c="var(--warning)"
    {...props}
  />
);
