import {Paper, SimpleGrid, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../utils/format.js';

const COLOURS = {
  created: 'success',
  updated: 'heading',
  unchanged: 'muted',
  skipped: 'muted',
  errorCount: 'danger',
};

export const Counts = ({result}) => {
  const {t} = useTranslation();
  return (
    <SimpleGrid role="status" cols={{base: 2, sm: 5}} spacing="sm">
      {Object.entries(COLOURS).map(([name, colour]) => (
        <Paper key={name} p="sm" bg="var(--surface)" ta="center">
          <Text
            fz={24}
            fw={700}
            c={`var(--${result[name] ? colour : 'muted'})`}>
            {formatNumber(result[name])}
          </Text>{' '}
          <Text size="xs">{t(`imports.counts.${name}`)}</Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
};
