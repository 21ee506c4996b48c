import {Button, Stack, Text} from '@mantine/core';
import {useInfiniteQuery} from '@tanstack/react-query';
import {formatMoney} from '@telehealth/rules/money';
import {useTranslation} from 'react-i18next';
import {api} from '../services/api.js';
import {formatDateTime} from '../utils/format.js';
import {PagedTable} from './PagedTable.jsx';

// Each subject's texts name its `fields` and any `actions` of its own.
const TEXTS = {
  medicine: 'medicines',
  pharmacy: 'pharmacies',
  member: 'members',
};

const formatValue = (t, field, value) => {
  if (typeof value === 'boolean') {
    return t(`history.${value}`);
  }
  if (field.endsWith('Cents')) {
    return formatMoney(value);
  }
  return field.endsWith('Pct') ? `${value}%` : [value].flat().join(', ') || '—';
};

const WhatChanged = ({change: {subject, action, details, former = null}}) => {
  const {t} = useTranslation();
  const texts = TEXTS[subject];
  // One medicine's share of a bulk discount.
  const fields =
    former === null
      ? details.fields
      : {discountPct: {from: former, to: details.discountPct}};
  return (
    <>
      {action !== 'edited' &&
        t([`${texts}.actions.${action}`, `history.actions.${action}`], {
          replace: details,
        })}
      {Object.entries(fields ?? {}).map(([field, {from, to}]) => (
        <div key={field}>
          <b>{t(`${texts}.fields.${field}`, field)}:</b>{' '}
          {formatValue(t, field, from)} → {formatValue(t, field, to)}
        </div>
      ))}
    </>
  );
};

const columnsFor = (t, subjectId) =>
  [
    {
      title: t('history.when'),
      w: 160,
      cell: ({changedAt}) => formatDateTime(changedAt),
    },
    {
      title: t('history.who'),
      w: 150,
      cell: ({staffName}) => staffName ?? t('history.commandLine'),
    },
    !subjectId && {
      title: t('history.item'),
      cell: ({label}) => (
        <Text size="sm" lineClamp={3}>
          {label}
        </Text>
      ),
    },
    {
      title: t('history.what'),
      cell: (change) => <WhatChanged change={change} />,
    },
  ].filter(Boolean);

// Who changed what, for a whole kind of thing or for the one with `subjectId`.
export const ChangeHistory = ({subject, subjectId}) => {
  const {t} = useTranslation();
  const query = useInfiniteQuery({
    queryKey: ['changes', subject, subjectId],
    queryFn: ({pageParam: before}) =>
      api.get('/api/admin/changes', {subject, subjectId, before}),
    initialPageParam: undefined,
    getNextPageParam: ({nextBefore}) => nextBefore,
    select: ({pages}) => ({items: pages.flatMap(({items}) => items)}),
    gcTime: 0,
  });
  return (
    <Stack>
      <PagedTable
        query={query}
        label={t('history.title')}
        columns={columnsFor(t, subjectId)}
        empty={t('history.empty')}
      />
      {query.hasNextPage && (
        <Button
          variant="outline"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}>
          {t('history.older')}
        </Button>
      )}
    </Stack>
  );
};
