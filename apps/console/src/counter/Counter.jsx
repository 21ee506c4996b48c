import {Stack, Text, Title, UnstyledButton} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/ConfirmDialog.jsx';
import {ProblemAlert} from '../components/ProblemAlert.jsx';
import {QueryState} from '../components/QueryState.jsx';
import {TopBar} from '../components/TopBar.jsx';
import {counterQuery, setKey} from './api.js';
import {KeyForm} from './KeyForm.jsx';
import {RecentSales} from './RecentSales.jsx';
import {Till} from './Till.jsx';

const Disconnect = () => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <UnstyledButton className="top-bar-item" onClick={() => setAsking(true)}>
        {t('counter.disconnect')}
      </UnstyledButton>
      {asking && (
        <ConfirmDialog
          danger
          title={t('counter.disconnectTitle')}
          confirmLabel={t('counter.disconnect')}
          onConfirm={() => setKey(null)}
          onClose={() => setAsking(false)}>
          {t('counter.disconnectText')}
        </ConfirmDialog>
      )}
    </>
  );
};

const Shop = ({pharmacy, label}) => {
  const [reversedId, setReversedId] = useState(null);
  return (
    <Stack p="lg" maw={1200} mx="auto">
      <div>
        <Title order={1}>{pharmacy.name}</Title>
        <Text c="dimmed">{`${pharmacy.city} · ${label}`}</Text>
      </div>
      {pharmacy.accredited ? (
        <Till reversedId={reversedId} />
      ) : (
        <ProblemAlert problem={{code: 'pharmacy_not_accredited'}} />
      )}
      <RecentSales onReversed={setReversedId} />
    </Stack>
  );
};

export const Counter = () => {
  const {t} = useTranslation();
  const query = useQuery(counterQuery);
  useDocumentTitle(`${t('counter.title')} · Telehealth Guidance`);
  return (
    <>
      <TopBar end={query.data && <Disconnect />} />
      <main>
        <QueryState query={query}>
          {(counter) => (counter ? <Shop {...counter} /> : <KeyForm />)}
        </QueryState>
      </main>
    </>
  );
};
