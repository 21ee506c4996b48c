import {Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useGrowingList} from '../hooks/useGrowingList.js';
import {api} from '../services/api.js';
import {formatDateTime} from '../utils/format.js';
import {Dialog} from './Dialog.jsx';
import {FieldChanges} from './FieldChanges.jsx';
import {GrowingTable} from './GrowingTable.jsx';

const WhatChanged = ({change: {action, details, former = null}}) => {
  const {t} = useTranslation();

  // One medicine's share of a bulk discount.
  const fields =
    former === null
      ? details.fields
      : {discountPct: {from: former, to: details.discountPct}};
  return (
    <>
      {action !== 'edited' &&
        t(`history.actions.${action}`, {
          replace: details,
        })}
      {fields && <FieldChanges changes={fields} />}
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
  const query = useGrowingList({
    queryKey: ['changes', subject, subjectId],
    load: (before) =>
      api.get('/api/admin/changes', {subject, subjectId, before}),
    next: 'nextBefore',
    gcTime: 0,
  });
  return (
    <GrowingTable
      query={query}
      label={t('history.title')}
      columns={columnsFor(t, subjectId)}
      empty={t('history.empty')}
      moreLabel={t('history.older')}
    />
  );
};

// `item` is a medicine or a pharmacy; without one, it shows them all.
export const HistoryDialog = ({subject, item, onClose}) => {
  const {t} = useTranslation();
  return (
    <Dialog
      size={1000}
      title={item ? t('history.of', {name: item.name}) : t('history.title')}
      onClose={onClose}>
      <ChangeHistory subject={subject} subjectId={item?.id} />
    </Dialog>
  );
};
