import {Stack} from '@mantine/core';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  PHARMACY_FILTERS,
  PHARMACY_PAGE_SIZE,
} from '@telehealth/rules/schemas/pharmacies';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {HistoryDialog} from '../../components/ChangeHistory.jsx';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {ListFilter} from '../../components/ListFilter.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {useAction} from '../../hooks/useAction.js';
import {useListFilter} from '../../hooks/useListFilter.js';
import {api} from '../../services/api.js';
import {choicesOf} from '../../utils/fields.js';
import {CatalogueActions} from '../catalogue/CatalogueActions.jsx';
import {pharmacyColumns} from './columns.jsx';
import {KeysDialog} from './KeysDialog.jsx';
import {PharmacyDialog} from './PharmacyDialog.jsx';

const setAccredited = ({id}, accredited) =>
  api.put(`/api/admin/pharmacies/${id}/accreditation`, {accredited});

export const PharmaciesTab = () => {
  const {t} = useTranslation();
  const filter = useListFilter();
  const {q, show, page} = filter;
  const [{dialog, pharmacy}, setOpened] = useState({});
  const open = (name, row) => setOpened({dialog: name, pharmacy: row});
  const close = () => setOpened({});

  const query = useQuery({
    queryKey: ['pharmacies', q, show, page],
    queryFn: () =>
      api.get('/api/admin/pharmacies', {
        q: q || undefined,
        only: show || undefined,
        offset: (page - 1) * PHARMACY_PAGE_SIZE,
      }),
    placeholderData: keepPreviousData,
  });
  const accredit = useAction((row) => setAccredited(row, true), {
    refresh: 'pharmacies',
  });

  return (
    <Stack>
      <CatalogueActions
        kind="pharmacies"
        addLabel={t('pharmacies.add')}
        onAdd={() => open('edit')}
        onHistory={() => open('history')}
      />
      <ListFilter
        filter={filter}
        searchLabel={t('pharmacies.search')}
        allLabel={t('pharmacies.only.all')}
        choices={choicesOf('pharmacies.only', PHARMACY_FILTERS)}
      />
      <PagedTable
        query={query}
        label={t('shell.tabs.pharmacies')}
        columns={pharmacyColumns(t, {open, accredit})}
        empty={t('pharmacies.none')}
        filter={filter}
        pageSize={PHARMACY_PAGE_SIZE}
      />
      {dialog === 'edit' && (
        <PharmacyDialog pharmacy={pharmacy} onClose={close} />
      )}
      {dialog === 'keys' && <KeysDialog pharmacy={pharmacy} onClose={close} />}
      {dialog === 'history' && (
        <HistoryDialog subject="pharmacy" item={pharmacy} onClose={close} />
      )}
      {dialog === 'withdraw' && (
        <ConfirmDialog
          danger
          title={t('pharmacies.withdrawTitle', {name: pharmacy.name})}
          confirmLabel={t('pharmacies.withdraw')}
          onConfirm={() =>
            setAccredited(pharmacy, false).then(() => query.refetch())
          }
          onClose={close}>
          {t('pharmacies.withdrawText')}
        </ConfirmDialog>
      )}
    </Stack>
  );
};
