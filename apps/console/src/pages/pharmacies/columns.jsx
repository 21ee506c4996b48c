import {Badge, Group, Switch} from '@mantine/core';
import {IconHistory, IconKey, IconPencil} from '@tabler/icons-react';
import {formatCnpj, townOf} from '@telehealth/rules/places';
import {IconButton} from '../../components/IconButton.jsx';
import {TwoLines} from '../../components/TwoLines.jsx';
import {HoursSummary} from './HoursSummary.jsx';

export const pharmacyColumns = (t, {open, accredit}) => [
  {
    title: t('fields.name'),
    cell: ({name, cnpj}) => (
      <TwoLines fw={700} first={name} second={cnpj && formatCnpj(cnpj)} />
    ),
  },
  {
    title: t('fields.address'),
    cell: (pharmacy) => (
      <>
        <TwoLines first={townOf(pharmacy)} second={pharmacy.address} />
        {pharmacy.lat === null && (
          <Badge color="gray">{t('pharmacies.notOnMap')}</Badge>
        )}
      </>
    ),
  },
  {
    title: t('fields.openingHours'),
    w: 300,
    cell: ({openingHours}) => <HoursSummary text={openingHours} />,
  },
  {
    title: t('fields.accredited'),
    cell: (pharmacy) => (
      <Switch
        size="md"
        aria-label={t('pharmacies.accredit', {name: pharmacy.name})}
        checked={
          pharmacy.accredited ||
          (accredit.isPending && accredit.variables.id === pharmacy.id)
        }
        onChange={() =>
          pharmacy.accredited
            ? open('withdraw', pharmacy)
            : accredit.mutate(pharmacy)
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
          label={t('history.of', {name: pharmacy.name})}
          onClick={() => open('history', pharmacy)}
        />
      </Group>
    ),
  },
];
