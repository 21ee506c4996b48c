import {Stack, Tabs, Text} from '@mantine/core';
import {formatCalendarDate, isCalendarDate} from '@telehealth/rules/dates';
import {formatMoney} from '@telehealth/rules/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedTable} from '../../components/PagedTable.jsx';
import {describeProblem, formatNumber} from '../../utils/format.js';

const PAGE_SIZE = 8;
const SHOWN_WHEN_NEW = {
  medicines: ['maxPriceCents', 'discountPct'],
  pharmacies: ['address', 'state'],
  members: ['birthDate', 'planName', 'cardValidUntil', 'status'],
};

const describeValue = (t, field, value) => {
  if (typeof value === 'boolean') {
    return t(value ? 'imports.yes' : 'imports.no');
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  const describe = {
    maxPriceCents: formatMoney,
    discountPct: (pct) => `${pct}%`,
    status: (status) => t(`common.statuses.${status}`),
  }[field];
  return (
    describe?.(value) ??
    (isCalendarDate(text) ? formatCalendarDate(text) : text || '—')
  );
};

const Rows = ({label, rows, total, columns, children}) => {
  const {t} = useTranslation();
  const [page, setPage] = useState(1);
  const items = rows
    .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
    .map((item) => ({...item, id: item.row}));
  return (
    <Stack gap="sm" pt="sm">
      {children}
      <PagedTable
        label={label}
        query={{data: {items, total: rows.length}}}
        columns={[
          {title: t('imports.row'), cell: ({row}) => row, w: 80},
          ...columns,
        ]}
        page={page}
        pageSize={PAGE_SIZE}
        onPage={setPage}
      />
      {total > rows.length && (
        <Text size="xs" c="dimmed">
          {t('imports.excerpt', {
            shown: formatNumber(rows.length),
            total: formatNumber(total),
          })}
        </Text>
      )}
    </Stack>
  );
};

// A preview's errors, changes and new rows.
export const Changes = ({job: {kind, result}}) => {
  const {t} = useTranslation();
  const nameOf = (field) => t(`imports.fields.${field}`);
  const what = {title: t(`imports.subjects.${kind}`), cell: ({label}) => label};
  const tabs = Object.entries({
    errorCount: {
      rows: result.errors,
      columns: [
        {title: t('imports.column'), cell: ({column}) => column, miw: 110},
        {title: t('imports.value'), cell: ({value}) => value, miw: 130},
        {title: t('imports.cause'), cell: describeProblem},
      ],
    },
    updated: {
      rows: result.updates,
      columns: [
        what,
        {
          title: t('imports.change'),
          w: '45%',
          cell: ({changes}) =>
            Object.entries(changes).map(([field, {from, to}]) => (
              <div key={field}>
                {nameOf(field)}: {describeValue(t, field, from)} →{' '}
                <b>{describeValue(t, field, to)}</b>
              </div>
            )),
        },
      ],
      children: (
        <Text size="xs">
          {Object.entries(result.changedFields)
            .map(([field, count]) => `${nameOf(field)}: ${formatNumber(count)}`)
            .join(' · ')}
        </Text>
      ),
    },
    created: {
      rows: result.creations,
      columns: [
        what,
        ...SHOWN_WHEN_NEW[kind].map((field) => ({
          title: nameOf(field),
          miw: 130,
          cell: ({values}) => describeValue(t, field, values[field]),
        })),
      ],
    },
  }).filter(([name]) => result[name] > 0);

  return (
    tabs.length > 0 && (
      <Tabs defaultValue={tabs[0][0]}>
        <Tabs.List>
          {tabs.map(([name]) => (
            <Tabs.Tab key={name} value={name}>
              {t(`imports.counts.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {tabs.map(([name, table]) => (
          <Tabs.Panel key={name} value={name}>
            <Rows
              label={t(`imports.counts.${name}`)}
              total={result[name]}
              {...table}
            />
          </Tabs.Panel>
        ))}
      </Tabs>
    )
  );
};
