import {Badge, Group, Text} from '@mantine/core';
import {describePresentation} from '@telehealth/rules/presentation';
import {useTranslation} from 'react-i18next';

export const MedicineName = ({medicine}) => {
  const {t, i18n} = useTranslation();
  return (
    <>
      <Group gap="xs">
        <Text fw={700}>{medicine.name}</Text>
        {!medicine.active && (
          <Badge color="red">{t('medicines.inactive')}</Badge>
        )}
      </Group>
      <Text size="sm" title={medicine.presentation}>
        {describePresentation(medicine.presentation, i18n.language)}
      </Text>
    </>
  );
};
