import {Badge, Box, Image, Paper, Stack, Text, Title} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {QueryState} from '../../components/QueryState.jsx';
import {useObjectUrl} from '../../hooks/useObjectUrl.js';
import {serverNow} from '../../services/api.js';
import {formatDate} from '../../utils/format.js';
import {downloadMedia} from './news.js';

const FRAME = {aspectRatio: '16 / 9', display: 'block'};

const Media = ({src, type, description}) =>
  type === 'video' ? (
    <Box
      component="video"
      controls
      src={src}
      aria-label={description}
      w="100%"
      bg="black"
      style={FRAME}
    />
  ) : (
    <Image src={src} alt={description} style={FRAME} />
  );

// A draft's media needs the editor's token, which an element cannot send.
const DraftMedia = ({id, ...media}) => {
  const query = useQuery({
    queryKey: ['newsMedia', id],
    queryFn: ({signal}) => downloadMedia(id, signal),
    staleTime: Infinity,
  });
  const src = useObjectUrl(query.data);
  return (
    <QueryState query={query}>
      {() => src && <Media src={src} {...media} />}
    </QueryState>
  );
};

// The item as the phone lays it out, following the form.
export const NewsPreview = ({item}) => {
  const {t} = useTranslation();
  const {
    title,
    category,
    authorRole,
    body,
    mediaId,
    mediaType,
    mediaDescription,
  } = useWatch();
  const media = {type: mediaType, description: mediaDescription};
  const byline = [
    authorRole && t(`content.authorRoles.${authorRole}`),
    formatDate(item.publishedAt ?? serverNow()),
  ];
  return (
    <Paper
      component="section"
      aria-label={t('content.preview')}
      withBorder
      radius="lg"
      maw={360}
      mx="auto"
      style={{overflow: 'hidden'}}>
      <Text bg="var(--brand)" c="white" fw={700} ta="center" p="sm">
        {t('content.preview')}
      </Text>
      <Box
        h={480}
        tabIndex={0}
        style={{overflowY: 'auto', overflowWrap: 'anywhere'}}>
        {mediaId &&
          (item.published && item.mediaId === mediaId ? (
            <Media src={item.mediaUrl} {...media} />
          ) : (
            <DraftMedia id={mediaId} {...media} />
          ))}
        <Stack p="lg" gap="sm">
          {category && <Badge>{t(`content.categories.${category}`)}</Badge>}
          <Title order={2} c={title ? undefined : 'dimmed'}>
            {title || t('content.fields.title')}
          </Title>
          <Text size="xs" c="dimmed">
            {byline.filter(Boolean).join(' · ')}
          </Text>
          <Text className="typed">{body}</Text>
        </Stack>
      </Box>
    </Paper>
  );
};
