import {Alert, Button, Group, Stack, Text} from '@mantine/core';
import {useMutation, useQuery} from '@tanstack/react-query';
import {discountedPriceCents, formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {Dialog} from '../../components/Dialog.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {FormProblem} from '../../components/ProblemAlert.jsx';
import {formatNumber} from '../../utils/format.js';
import {notifyDone} from '../../utils/notify.js';
import {
  applyDiscount,
  discountPreviewQuery,
  refreshCatalogue,
} from './catalogue.js';
import {MedicineName} from './MedicineName.jsx';

const Summary = ({preview: {total, lowered, items}, discountPct}) => {
  const {t} = useTranslation();
  return (
    <>
      <Text fw={700}>
        {t('medicines.bulk.changes', {
          count: total,
          total: formatNumber(total),
          discountPct,
        })}{' '}
        {total > items.length &&
          t('medicines.bulk.firstOnly', {count: items.length})}
      </Text>
      {lowered > 0 && (
        <Alert color="yellow" p="sm">
          {t('medicines.bulk.lowered', {count: lowered})}
        </Alert>
      )}
    </>
  );
};

const columnsFor = (t, discountPct) => [
  {
    title: t('medicines.medicine'),
    cell: (medicine) => <MedicineName medicine={medicine} />,
  },
  {
    title: t('fields.discountPct'),
    w: 130,
    cell: (medicine) => `${medicine.discountPct}% → ${discountPct}%`,
  },
  {
    title: t('medicines.memberPays'),
    w: 240,
    cell: (medicine) =>
      [medicine, {...medicine, discountPct}]
        .map((one) => formatMoney(discountedPriceCents(one)))
        .join(' → '),
  },
];

export const DiscountPreview = ({discount, onBack, onApplied}) => {
  const {t} = useTranslation();
  const {discountPct} = discount;
  const query = useQuery(discountPreviewQuery(discount));
  const preview = query.data;
  const apply = useMutation({
    mutationFn: () =>
      applyDiscount({...discount, previewKey: preview.previewKey}),
    onError: () => query.refetch(),
    onSuccess: async () => {
      await refreshCatalogue();
      notifyDone(t('medicines.bulk.applied'));
      onApplied();
    },
  });
  return (
    <Dialog size={860} title={t('medicines.bulk.title')} onClose={onBack}>
      <Stack>
        {preview?.total > 0 && (
          <Summary preview={preview} discountPct={discountPct} />
        )}

        <PagedTable
          query={{...query, data: preview && {items: preview.items}}}
          label={t('medicines.bulk.preview')}
          columns={columnsFor(t, discountPct)}
          empty={t('medicines.bulk.unchanged')}
        />

        <FormProblem problem={apply.error} />
        <Group justify="flex-end" gap="sm" className="form-buttons">
          <Button variant="default" data-autofocus onClick={onBack}>
            {t('common.back')}
          </Button>
          <BusyButton
            disabled={!preview?.total}
            loading={apply.isPending}
            onClick={() => apply.mutate()}>
            {t('medicines.bulk.apply')}
          </BusyButton>
        </Group>
      </Stack>
    </Dialog>
  );
};
