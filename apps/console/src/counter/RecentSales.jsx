import {Badge, Button, Stack, Title} from '@mantine/core';
import {useInfiniteQuery} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {REVERSAL_DAYS, saleCode} from '@telehealth/rules/sales';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/Dialog.jsx';
import {PagedTable} from '../components/PagedTable.jsx';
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
    cell: ({totalCents}) => formatMoney(totalCents),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    cell: (sale) =>
      sale.reversedAt ? (
        <Badge color="red">{t('counter.reversed')}</Badge>
      ) : (
        <Button variant="subtle" color="red" onClick={() => onReverse(sale)}>
          {t('counter.reverse')}
        </Button>
      ),
  },
];

export const RecentSales = () => {
  const {t} = useTranslation();
  const [reversing, setReversing] = useState(null);
  const query = useInfiniteQuery({
    queryKey: ['sales'],
    queryFn: ({pageParam}) =>
      api.get('/api/counter/sales', {offset: pageParam}),
    initialPageParam: 0,
    getNextPageParam: ({nextOffset}) => nextOffset,
    select: ({pages}) => ({items: pages.flatMap(({items}) => items)}),
    refetchOnWindowFocus: true,
  });
  return (
    <Stack gap="sm" mt="md">
      <Title order={2}>{t('counter.recent')}</Title>
      <PagedTable
        query={query}
        label={t('counter.recent')}
        columns={saleColumns(t, setReversing)}
        empty={t('counter.noSales', {days: REVERSAL_DAYS})}
      />
      {query.hasNextPage && (
        <Button
          variant="outline"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}>
          {t('counter.older')}
        </Button>
      )}
      {reversing && (
        <ConfirmDialog
          danger
          title={t('counter.reverseTitle', {code: saleCode(reversing.id)})}
          confirmLabel={t('counter.reverseSale')}
          onConfirm={() =>
            api
              .post(`/api/counter/sales/${reversing.id}/reverse`)
              .then(() => query.refetch())
          }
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
