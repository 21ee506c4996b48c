import {Button, Center, Loader, Stack, Text, ThemeIcon} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {ProblemAlert} from './ProblemAlert.jsx';

export const Loading = () => {
  const {t} = useTranslation();
  return (
    <Center p="xl">
      <Loader role="status" aria-label={t('common.loading')} />
    </Center>
  );
};

const MainAction = ({label, ...props}) => (
  <Button size="md" {...props}>
    {label}
  </Button>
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

// Calls `children(data)` once there is data, and keeps showing it if a refetch fails.
export const QueryState = ({query, children}) => {
  const {t} = useTranslation();
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <Stack align="center" p="xl">
      <ProblemAlert problem={query.error} />
      <Button variant="outline" onClick={() => query.refetch()}>
        {t('common.retry')}
      </Button>
    </Stack>
  ) : (
    <Loading />
  );
};
