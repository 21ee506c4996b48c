import {Group, Progress, Stack, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';

export const ImportProgress = ({progress}) => {
  const {t} = useTranslation();
  const {step, share} = progress ?? {step: 'starting', share: 0};
  const label = t(`imports.steps.${step}`);
  const percent = Math.floor(share * 100);
  return (
    <Stack gap="xs" py="xl">
      <Group justify="space-between">
        <Text role="status">{label}</Text>
        {percent > 0 && <Text c="dimmed">{percent}%</Text>}
      </Group>
      <Progress
        aria-label={label}
        size="lg"
        value={Math.max(percent, 3)}
        animated
      />
    </Stack>
  );
};
