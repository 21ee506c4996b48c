import {Image, UnstyledButton} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FileViewer} from '../../components/FileViewer.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useObjectUrl} from '../../hooks/useObjectUrl.js';
import {api} from '../../services/api.js';

export const Photo = ({blob, height = 180}) => {
  const {t} = useTranslation();
  const url = useObjectUrl(blob);
  const [open, setOpen] = useState(false);

  return (
    <>
      <UnstyledButton
        display="block"
        aria-label={t('chat.enlarge')}
        onClick={() => setOpen(true)}>
        <Image
          src={url}
          alt={t('chat.photo')}
          h={height}
          w="auto"
          maw="100%"
          radius="xs"
        />
      </UnstyledButton>
      {open && (
        <FileViewer
          blob={blob}
          title={t('chat.photo')}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export const SentPhoto = ({url}) => (
  <QueryState
    query={useQuery({
      queryKey: ['photo', url],
      queryFn: () => api.download(url),
      staleTime: Infinity,
    })}>
    {(blob) => <Photo blob={blob} />}
  </QueryState>
);
