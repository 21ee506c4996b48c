import {Badge, Group, Text} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {DatedCard} from '../../components/DatedCard.jsx';
import {Empty} from '../../components/Empty.jsx';
import {FileViewer} from '../../components/FileViewer.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useAction} from '../../hooks/useAction.js';
import {api} from '../../services/api.js';

const DocumentCard = ({
  document: {id, kind, title, issuedOn, issuer, notes},
}) => {
  const {t} = useTranslation();
  const [file, setFile] = useState(null);
  const open = useAction(() => api.download(`/api/documents/${id}/file`), {
    onSuccess: setFile,
  });
  return (
    <DatedCard on={issuedOn}>
      <Group gap="sm">
        <Text fw={700} flex="1 1 10rem" className="typed">
          {title}
        </Text>
        <Badge>{t(`record.documentKinds.${kind}`)}</Badge>
        <BusyButton
          variant="outline"
          size="compact-sm"
          aria-label={`${t('record.view')}: ${title}`}
          loading={open.isPending}
          onClick={() => open.mutate()}>
          {t('record.view')}
        </BusyButton>
      </Group>
      {notes && <Text className="typed">{notes}</Text>}
      {issuer && (
        <Text size="xs" c="dimmed">
          {issuer}
        </Text>
      )}
      {file && (
        <FileViewer blob={file} title={title} onClose={() => setFile(null)} />
      )}
    </DatedCard>
  );
};

export const Documents = ({memberId}) => {
  const {t} = useTranslation();
  const query = useQuery({
    queryKey: ['documents', memberId],
    queryFn: () => api.get(`/api/members/${memberId}/documents`),
    refetchOnReconnect: false,
  });
  return (
    <QueryState query={query}>
      {({items}) =>
        items.length === 0 ? (
          <Empty>{t('record.empty.documents')}</Empty>
        ) : (
          items.map((item) => <DocumentCard key={item.id} document={item} />)
        )
      }
    </QueryState>
  );
};
