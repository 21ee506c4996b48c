import {Button, Center, Loader, Stack} from '@mantine/core';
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
