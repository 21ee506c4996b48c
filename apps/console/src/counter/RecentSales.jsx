import {Badge, Button, Stack, Title} from '@mantine/core';
import {formatMoney} from '@telehealth/rules/money';
import {REVERSAL_DAYS, saleCode} from '@telehealth/rules/sales';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/ConfirmDialog.jsx';
import {GrowingTable} from '../components/GrowingTable.jsx';
import {useGrowingList} from '../hooks/useGrowingList.js';
import {formatDateTime} from '../utils/format.js';
import {api} from './api.js';

const contentsOf = ({items}) =>
  items.map(({quantity, name}) => `${quantity} × ${name}`).join(', ');

const saleColumns = (t, onReverse) => [
  {title: t('counter.when'), cell: ({soldAt}) => formatDateTime(soldAt)},
  {title: t('counter.code'), cell: ({id}) => saleCode(id)},
  {title: t('counter.medicines'), cell: contentsOf},
  {
    title: t('counter.total'),
    ta: 'right',
    cell: ({totalCents}) => (
      <span style={{whiteSpace: 'nowrap'}}>{formatMoney(totalCents)}</span>
    ),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    cell: (sale) =>
      sale.reversedAt ? (
        <Badge color="red">{t('counter.reversed')}</Badge>
      ) : (
        <Button
          variant="subtle"
          color="red"
          aria-label={`${t('counter.reverse')}: ${saleCode(sale.id)}`}
          onClick={() => onReverse(sale)}>
          {t('counter.reverse')}
        </Button>
      ),
  },
];

export const RecentSales = ({onReversed}) => {
  const {t} = useTranslation();
  const [reversing, setReversing] = useState(null);
  const query = useGrowingList({
    queryKey: ['sales'],
    load: (offset) => api.get('/api/counter/sales', {offset}),
    refetchOnWindowFocus: true,
  });
  const reverse = async () => {
    await api.post(`/api/counter/sales/${reversing.id}/reverse`);
    await query.refetch();
    onReversed(reversing.id);
  };
  return (
    <Stack gap="sm" mt="md">
      <Title order={2}>{t('counter.recent')}</Title>
      <GrowingTable
        query={query}
        label={t('counter.recent')}
        columns={saleColumns(t, setReversing)}
        empty={t('counter.noSales', {days: REVERSAL_DAYS})}
        moreLabel={t('counter.older')}
      />
      {reversing && (
        <ConfirmDialog
          danger
          title={t('counter.reverseTitle', {code: saleCode(reversing.id)})}
          confirmLabel={t('counter.reverseSale')}
          onConfirm={reverse}
          onClose={() => setReversing(null)}>
          {t('counter.reverseText', {
            contents: contentsOf(reversing),
            total: formatMoney(reversing.totalCents),
          })}
        </ConfirmDialog>
      )}
    </Stack>
  );
};
