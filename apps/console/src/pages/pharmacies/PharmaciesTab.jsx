import {Button, Group, NativeSelect, Stack} from '@mantine/core';
import {IconPlus} from '@tabler/icons-react';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {
  PHARMACY_FILTERS,
  PHARMACY_PAGE_SIZE,
} from '@telehealth/rules/schemas/pharmacies';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChangeHistory} from '../../components/ChangeHistory.jsx';
import {ConfirmDialog, Dialog} from '../../components/Dialog.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {SearchInput} from '../../components/SearchInput.jsx';
import {useAction} from '../../hooks/useAction.js';
import {api} from '../../services/api.js';
import {ImportExport} from '../imports/ImportExport.jsx';
import {pharmacyColumns} from './columns.jsx';
import {KeysDialog} from './KeysDialog.jsx';
import {PharmacyDialog} from './PharmacyDialog.jsx';

const setAccredited = ({id}, accredited) =>
  api.put(`/api/admin/pharmacies/${id}/accreditation`, {accredited});

export const PharmaciesTab = () => {
  const {t} = useTranslation();
  const [{page, ...search}, setView] = useState({page: 1});
  const [{dialog, pharmacy}, setOpened] = useState({});
  const open = (name, row) => setOpened({dialog: name, pharmacy: row});
  const close = () => setOpened({});
  const narrow = (changes) =>
    setView((view) => ({...view, ...changes, page: 1}));

  const query = useQuery({
    queryKey: ['pharmacies', search, page],
    queryFn: () =>
      api.get('/api/admin/pharmacies', {
        ...search,
        offset: (page - 1) * PHARMACY_PAGE_SIZE,
      }),
    placeholderData: keepPreviousData,
  });
  const accredit = useAction((row) => setAccredited(row, true), {
    refresh: ['pharmacies'],
  });
  // An edit can take the last row off the last page.
  if (page > 1 && query.data?.items.length === 0 && !query.isPlaceholderData) {
    setView({...search, page: page - 1});
  }

  return (
    <Stack>
      <Group gap="sm">
        <SearchInput
          flex={1}
          miw={240}
          label={t('pharmacies.search')}
          onSearch={(q) => narrow({q})}
        />
        <NativeSelect
          aria-label={t('pharmacies.show')}
          data={['', ...PHARMACY_FILTERS].map((value) => ({
            value,
            label: t(`pharmacies.only.${value || 'all'}`),
          }))}
          onChange={({target}) => narrow({only: target.value || undefined})}
        />
        <Button variant="default" onClick={() => open('history')}>
          {t('pharmacies.history')}
        </Button>
        <ImportExport kind="pharmacies" onImported={() => query.refetch()} />
        <Button
          leftSection={<IconPlus size={18} aria-hidden />}
          onClick={() => open('edit')}>
          {t('pharmacies.add')}
        </Button>
      </Group>
      <PagedTable
        query={query}
        label={t('shell.tabs.pharmacies')}
        columns={pharmacyColumns(t, {open, accredit: accredit.mutate})}
        empty={t('pharmacies.none')}
        page={page}
        pageSize={PHARMACY_PAGE_SIZE}
        onPage={(next) => setView({...search, page: next})}
      />
      {dialog === 'edit' && (
        <PharmacyDialog pharmacy={pharmacy} onClose={close} />
      )}
      {dialog === 'keys' && <KeysDialog pharmacy={pharmacy} onClose={close} />}
      {dialog === 'history' && (
        <Dialog
          size="xl"
          title={
            pharmacy
              ? t('pharmacies.historyOf', {name: pharmacy.name})
              : t('pharmacies.history')
          }
          onClose={close}>
          <ChangeHistory subject="pharmacy" subjectId={pharmacy?.id} />
        </Dialog>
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
