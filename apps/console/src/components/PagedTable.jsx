import {Group, Pagination, Table, Text} from '@mantine/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../utils/format.js';
import {Empty} from './Empty.jsx';
import {QueryState} from './QueryState.jsx';
import './pagedTable.css';

const Pager = ({total, pageSize, filter: {page, change}}) => {
  const {t} = useTranslation();
  const pages = Math.ceil(total / pageSize);

  // An edit can take the last row off the last page.
  useEffect(() => {
    if (page > pages) {
      change({page: pages});
    }
  }, [page, pages, change]);

  return (
    <Group justify="space-between">
      <Text c="dimmed" size="xs" role="status">
        {t('common.results', {count: total, total: formatNumber(total)})}
      </Text>
      <Pagination
        hideWithOnePage
        total={pages}
        value={page}
        onChange={(chosen) => change({page: chosen})}
        getControlProps={(control) => ({
          'aria-label': t(`common.pager.${control}`),
        })}
        getItemProps={(number) => ({
          'aria-label': t('common.pager.page', {number}),
        })}
      />
    </Group>
  );
};

// `query.data` is {items, total?} and `columns` are {title, cell(item), ...cell props}.
// With `total`, it pages by `pageSize` and the `filter` of useListFilter.
export const PagedTable = ({query, label, columns, empty, ...paging}) => (
  <QueryState query={query}>
    {({items, total}) =>
      items.length === 0 && !total ? (
        <Empty>{empty}</Empty>
      ) : (
        <>
          <div className="paged-table" tabIndex={0}>
            <Table
              aria-label={label}
              aria-busy={query.isPlaceholderData}
              opacity={query.isPlaceholderData ? 0.5 : 1}
              highlightOnHover>
              <Table.Thead bg="var(--surface)">
                <Table.Tr>
                  {columns.map(({title, cell, ...props}, index) => (
                    <Table.Th key={index} {...props}>
                      {title}
                    </Table.Th>
                  ))}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {items.map((item) => (
                  <Table.Tr key={item.id}>
                    {columns.map(({title, cell, w, miw, ...props}, index) => (
                      <Table.Td key={index} data-title={title} {...props}>
                        {cell(item)}
                      </Table.Td>
                    ))}
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          </div>
          {total !== undefined && <Pager total={total} {...paging} />}
        </>
      )
    }
  </QueryState>
);
