import {Badge, Group, Switch, Text} from '@mantine/core';
import {IconHistory, IconKey, IconPencil} from '@tabler/icons-react';
import {formatCnpj, townOf} from '@telehealth/rules/places';
import {IconButton} from '../../components/IconButton.jsx';
import {HoursSummary} from './HoursSummary.jsx';

export const pharmacyColumns = (t, {open, accredit}) => [
  {
    title: t('pharmacies.fields.name'),
    cell: ({name, cnpj}) => (
      <>
        <Text fw={700}>{name}</Text>
        {cnpj && (
          <Text size="xs" c="dimmed">
            {formatCnpj(cnpj)}
          </Text>
        )}
      </>
    ),
  },
  {
    title: t('pharmacies.fields.address'),
    cell: (pharmacy) => (
      <>
        <Text>{townOf(pharmacy)}</Text>
        <Text size="xs" c="dimmed">
          {pharmacy.address}
        </Text>
        {pharmacy.lat === null && (
          <Badge color="gray">{t('pharmacies.notOnMap')}</Badge>
        )}
      </>
    ),
  },
  {
    title: t('pharmacies.fields.openingHours'),
    maw: 300,
    cell: ({openingHours}) => <HoursSummary text={openingHours} />,
  },
  {
    title: t('pharmacies.fields.accredited'),
    cell: (pharmacy) => (
      <Switch
        size="md"
        aria-label={t('pharmacies.accredit', {name: pharmacy.name})}
        checked={pharmacy.accredited}
        onChange={() =>
          pharmacy.accredited ? open('withdraw', pharmacy) : accredit(pharmacy)
        }
      />
    ),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    cell: (pharmacy) => (
      <Group gap={0} justify="flex-end" wrap="nowrap">
        <IconButton
          icon={IconPencil}
          label={t('pharmacies.edit', {name: pharmacy.name})}
          onClick={() => open('edit', pharmacy)}
        />
        <IconButton
          icon={IconKey}
          label={t('pharmacies.keys.title', {name: pharmacy.name})}
          onClick={() => open('keys', pharmacy)}
        />
        <IconButton
          icon={IconHistory}
          label={t('pharmacies.historyOf', {name: pharmacy.name})}
          onClick={() => open('history', pharmacy)}
        />
      </Group>
    ),
  },
];
