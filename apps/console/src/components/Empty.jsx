import {Stack, Text, ThemeIcon} from '@mantine/core';
import {BusyButton} from './BusyButton.jsx';

const MainAction = ({label, ...props}) => (
  <BusyButton size="md" {...props}>
    {label}
  </BusyButton>
);

export const Empty = ({icon: Icon, title, action, children}) => (
  <Stack align="center" gap="sm" p="xl" ta="center">
    {Icon && (
      <ThemeIcon variant="light" size={64} radius="50%">
        <Icon size={32} aria-hidden />
      </ThemeIcon>
    )}
    {title && (
      <Text fw={700} size="lg" c="var(--heading)">
        {title}
      </Text>
    )}
    <Text component="div" c="dimmed" maw={440}>
      {children}
    </Text>
    {action && <MainAction {...action} />}
  </Stack>
);
