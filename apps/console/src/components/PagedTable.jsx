import {Group, Pagination, Table, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../utils/format.js';
import {Empty} from './Empty.jsx';
import {QueryState} from './QueryState.jsx';

const Pager = ({total, pageSize, filter}) => {
  const {t} = useTranslation();
  return (
    <Group justify="space-between">
      <Text c="dimmed" size="xs" role="status">
        {t('common.results', {count: total, total: formatNumber(total)})}
      </Text>
      <Pagination
        hideWithOnePage
        total={Math.ceil(total / pageSize)}
        value={filter.page}
        onChange={(page) => filter.change({page})}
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
      items.length === 0 ? (
        <Empty>{empty}</Empty>
      ) : (
        <>
          <Table.ScrollContainer minWidth={640} type="native">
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
                    {columns.map(({title, cell, ...props}, index) => (
                      <Table.Td key={index} {...props}>
                        {cell(item)}
                      </Table.Td>
                    ))}
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
          {total !== undefined && <Pager total={total} {...paging} />}
        </>
      )
    }
  </QueryState>
);
