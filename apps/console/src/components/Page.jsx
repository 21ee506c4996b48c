import {Group, Stack, Title} from '@mantine/core';

export const Page = ({title, actions, children}) => (
  <Stack p="lg" maw={1280} mx="auto">
    <Group justify="space-between">
      <Title order={1}>{title}</Title>
      <Group gap="sm">{actions}</Group>
    </Group>
    {children}
  </Stack>
);
