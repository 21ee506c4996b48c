import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {FieldChanges} from '../../components/FieldChanges.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {TabSet} from '../../components/TabSet.jsx';
import {useListFilter} from '../../hooks/useListFilter.js';
import {describeValue} from '../../utils/fields.js';
import {describeProblem, formatNumber} from '../../utils/format.js';

const PAGE_SIZE = 8;
const SHOWN_WHEN_NEW = {
  medicines: ['maxPriceCents', 'discountPct'],
  pharmacies: ['address', 'state'],
  members: ['birthDate', 'planName', 'cardValidUntil', 'status'],
};

const Rows = ({label, rows, total, columns, children}) => {
  const {t} = useTranslation();
  const filter = useListFilter();
  const {page} = filter;
  const items = rows
    .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
    .map((item) => ({...item, id: item.row}));
  return (
    <>
      {children}
      <PagedTable
        label={label}
        query={{data: {items, total: rows.length}}}
        columns={[
          {title: t('imports.row'), cell: ({row}) => row, w: 80},
          ...columns,
        ]}
        filter={filter}
        pageSize={PAGE_SIZE}
      />
      {total > rows.length && (
        <Text size="xs" c="dimmed">
          {t('imports.excerpt', {
            shown: formatNumber(rows.length),
            total: formatNumber(total),
          })}
        </Text>
      )}
    </>
  );
};

// A preview's errors, changes and new rows.
export const Changes = ({job: {kind, result}}) => {
  const {t} = useTranslation();
  const nameOf = (field) => t(`fields.${field}`);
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
          cell: ({changes}) => <FieldChanges changes={changes} />,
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
          cell: ({values}) => describeValue(field, values[field]),
        })),
      ],
    },
  }).filter(([name]) => result[name] > 0);

  return (
    tabs.length > 0 && (
      <TabSet
        tabs={tabs.map(([name, table]) => {
          const label = t(`imports.counts.${name}`);
          return {
            name,
            label,
            content: <Rows label={label} total={result[name]} {...table} />,
          };
        })}
      />
    )
  );
};
