import {Group, Text} from '@mantine/core';
import {
  IconEye,
  IconEyeOff,
  IconHistory,
  IconPencil,
} from '@tabler/icons-react';
import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {useAction} from '../../hooks/useAction.js';
import {CATALOGUE_KEY, editMedicine, PAGE_SIZE} from './catalogue.js';
import {MedicineName} from './MedicineName.jsx';

const FIGURE = {ta: 'right', className: 'figures'};

const RowActions = ({medicine, onEdit, onHistory}) => {
  const {t} = useTranslation();
  const {id, name, active} = medicine;
  const toggle = useAction(() => editMedicine(id, {active: !active}), {
    refresh: CATALOGUE_KEY,
    done: t(active ? 'medicines.deactivated' : 'medicines.activated'),
  });
  return (
    <Group gap={0} justify="flex-end" wrap="nowrap">
      <IconButton
        icon={IconPencil}
        label={`${t('common.edit')}: ${name}`}
        onClick={() => onEdit(medicine)}
      />
      <IconButton
        icon={IconHistory}
        label={t('history.of', {name})}
        onClick={() => onHistory(medicine)}
      />
      <IconButton
        icon={active ? IconEyeOff : IconEye}
        label={`${t(active ? 'medicines.deactivate' : 'medicines.activate')}: ${name}`}
        loading={toggle.isPending}
        onClick={() => toggle.mutate()}
      />
    </Group>
  );
};

const columnsFor = (t, onEdit, onHistory) => {
  const words = (field) => ({
    title: t(`fields.${field}`),
    cell: (medicine) => (
      <Text size="sm" lineClamp={2} title={medicine[field]}>
        {medicine[field]}
      </Text>
    ),
  });
  return [
    {
      title: t('medicines.medicine'),
      w: '30%',
      miw: 200,
      cell: (medicine) => <MedicineName medicine={medicine} />,
    },
    words('activeIngredient'),
    words('laboratory'),
    {
      ...FIGURE,
      title: t('fields.maxPriceCents'),
      cell: ({maxPriceCents}) => formatMoney(maxPriceCents),
    },
    {
      ...FIGURE,
      title: t('fields.discountPct'),
      cell: ({discountPct}) => `${discountPct}%`,
    },
    {
      ...FIGURE,
      title: t('medicines.memberPays'),
      fw: 700,
      cell: ({discountedPriceCents}) => formatMoney(discountedPriceCents),
    },
    {
      title: t('common.actions'),
      ta: 'right',
      w: 150,
      cell: (medicine) => (
        <RowActions medicine={medicine} onEdit={onEdit} onHistory={onHistory} />
      ),
    },
  ];
};

export const MedicineTable = ({onEdit, onHistory, ...props}) => {
  const {t} = useTranslation();
  return (
    <PagedTable
      label={t('shell.tabs.medicines')}
      columns={columnsFor(t, onEdit, onHistory)}
      pageSize={PAGE_SIZE}
      {...props}
    />
  );
};
