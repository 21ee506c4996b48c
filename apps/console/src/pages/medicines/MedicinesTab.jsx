import {Alert, Button, Group, NativeSelect, Stack} from '@mantine/core';
import {IconDiscount, IconHistory, IconPlus} from '@tabler/icons-react';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChangeHistory} from '../../components/ChangeHistory.jsx';
import {Dialog} from '../../components/Dialog.jsx';
import {SearchInput} from '../../components/SearchInput.jsx';
import {ImportExport} from '../imports/ImportExport.jsx';
import {catalogueQuery, refreshCatalogue} from './catalogue.js';
import {DiscountDialog} from './DiscountDialog.jsx';
import {MedicineDialog} from './MedicineDialog.jsx';
import {MedicineTable} from './MedicineTable.jsx';

const STATUSES = ['all', 'active', 'inactive'];

const HistoryDialog = ({medicine, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog
      size={1000}
      title={[t('history.title'), medicine?.name].filter(Boolean).join(': ')}
      onClose={onClose}>
      <ChangeHistory subject="medicine" subjectId={medicine?.id} />
    </Dialog>
  );
};

export const MedicinesTab = () => {
  const {t} = useTranslation();
  const [filter, setFilter] = useState({q: '', status: 'all', page: 1});
  const [dialog, setDialog] = useState(null);
  const query = useQuery(catalogueQuery(filter));
  const narrow = (change) =>
    setFilter((current) => ({...current, page: 1, ...change}));
  const open = (View, medicine) => setDialog({View, medicine});
  const isFiltered = filter.q !== '' || filter.status !== 'all';

  return (
    <Stack>
      <Group gap="sm">
        <Button
          leftSection={<IconPlus aria-hidden />}
          onClick={() => open(MedicineDialog)}>
          {t('medicines.add')}
        </Button>
        <Button
          variant="outline"
          leftSection={<IconDiscount aria-hidden />}
          onClick={() => open(DiscountDialog)}>
          {t('medicines.bulk.title')}
        </Button>
        <ImportExport kind="medicines" onImported={refreshCatalogue} />
        <Button
          variant="outline"
          leftSection={<IconHistory aria-hidden />}
          onClick={() => open(HistoryDialog)}>
          {t('history.title')}
        </Button>
      </Group>
      <Group gap="sm">
        <SearchInput
          flex="1 1 280px"
          label={t('medicines.search')}
          onSearch={(q) => narrow({q})}
        />
        <NativeSelect
          aria-label={t('medicines.show')}
          data={STATUSES.map((value) => ({
            value,
            label: t(`medicines.statuses.${value}`),
          }))}
          value={filter.status}
          onChange={(event) => narrow({status: event.target.value})}
        />
      </Group>
      {query.data?.items[0]?.nearMatch && (
        <Alert color="yellow" p="sm">
          {t('medicines.nearMatch')}
        </Alert>
      )}
      <MedicineTable
        query={query}
        page={filter.page}
        onPage={(page) => narrow({page})}
        empty={t(isFiltered ? 'medicines.none' : 'medicines.empty')}
        onEdit={(medicine) => open(MedicineDialog, medicine)}
        onHistory={(medicine) => open(HistoryDialog, medicine)}
      />
      {dialog && (
        <dialog.View
          medicine={dialog.medicine}
          onClose={() => setDialog(null)}
        />
      )}
    </Stack>
  );
};
