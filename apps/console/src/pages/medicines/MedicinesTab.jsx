import {Alert, Button, Stack} from '@mantine/core';
import {IconDiscount} from '@tabler/icons-react';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HistoryDialog} from '../../components/ChangeHistory.jsx';
import {ListFilter} from '../../components/ListFilter.jsx';
import {useListFilter} from '../../hooks/useListFilter.js';
import {choicesOf} from '../../utils/fields.js';
import {CatalogueActions} from '../catalogue/CatalogueActions.jsx';
import {catalogueQuery} from './catalogue.js';
import {DiscountDialog} from './DiscountDialog.jsx';
import {MedicineDialog} from './MedicineDialog.jsx';
import {MedicineTable} from './MedicineTable.jsx';

export const MedicinesTab = () => {
  const {t} = useTranslation();
  const filter = useListFilter();
  const query = useQuery(catalogueQuery(filter));
  const [{dialog, medicine}, setOpened] = useState({});
  const open = (name, row) => setOpened({dialog: name, medicine: row});
  const close = () => setOpened({});

  return (
    <Stack>
      <CatalogueActions
        kind="medicines"
        addLabel={t('medicines.add')}
        onAdd={() => open('edit')}
        onHistory={() => open('history')}>
        <Button
          variant="outline"
          leftSection={<IconDiscount size={18} aria-hidden />}
          onClick={() => open('discount')}>
          {t('medicines.bulk.title')}
        </Button>
      </CatalogueActions>
      <ListFilter
        filter={filter}
        searchLabel={t('medicines.search')}
        allLabel={t('medicines.statuses.all')}
        choices={choicesOf('medicines.statuses', ['active', 'inactive'])}
      />
      {query.data?.items[0]?.nearMatch && (
        <Alert color="yellow" p="sm">
          {t('medicines.nearMatch')}
        </Alert>
      )}
      <MedicineTable
        query={query}
        filter={filter}
        empty={t(filter.isSet ? 'medicines.none' : 'medicines.empty')}
        onEdit={(row) => open('edit', row)}
        onHistory={(row) => open('history', row)}
      />
      {dialog === 'edit' && (
        <MedicineDialog medicine={medicine} onClose={close} />
      )}
      {dialog === 'discount' && <DiscountDialog onClose={close} />}
      {dialog === 'history' && (
        <HistoryDialog subject="medicine" item={medicine} onClose={close} />
      )}
    </Stack>
  );
};
