import {Badge, Button, Group, Stack, Text} from '@mantine/core';
import {IconPencil, IconPlus} from '@tabler/icons-react';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {Page} from '../../components/Page.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {useAction} from '../../hooks/useAction.js';
import {formatDateTime} from '../../utils/format.js';
import {NewsDialog} from './NewsDialog.jsx';
import {NEWS_KEY, listNews, setPublished} from './news.js';

const PublishButton = ({item: {id, title, published}}) => {
  const {t} = useTranslation();
  const move = published ? 'unpublish' : 'publish';
  const action = useAction(() => setPublished(id, !published), {
    refresh: NEWS_KEY,
    done: t(`content.done.${move}`),
  });
  const label = t(`content.${move}`);
  return (
    <Button
      w={140}
      variant={published ? 'outline' : 'filled'}
      aria-label={`${label}: ${title}`}
      loading={action.isPending}
      onClick={() => action.mutate()}>
      {label}
    </Button>
  );
};

const columnsFor = (t, onEdit) => [
  {
    title: t('content.fields.title'),
    cell: ({title, authorRole, mediaType}) => (
      <>
        <Text fw={700}>{title}</Text>
        <Text size="xs" c="dimmed">
          {t(`content.authorRoles.${authorRole}`)} ·{' '}
          {t(`content.mediaTypes.${mediaType}`)}
        </Text>
      </>
    ),
  },
  {
    title: t('content.fields.category'),
    w: 130,
    cell: ({category}) => t(`content.categories.${category}`),
  },
  {
    title: t('content.updatedAt'),
    w: 170,
    cell: ({updatedAt}) => formatDateTime(updatedAt),
  },
  {
    title: t('content.state'),
    w: 130,
    cell: ({published}) => (
      <Badge color={published ? 'green' : 'gray'}>
        {t(published ? 'content.published' : 'content.draft')}
      </Badge>
    ),
  },
  {
    title: t('common.actions'),
    w: 220,
    cell: (item) => (
      <Group gap="sm" wrap="nowrap">
        <IconButton
          icon={IconPencil}
          label={`${t('common.edit')}: ${item.title}`}
          onClick={() => onEdit(item)}
        />
        <PublishButton item={item} />
      </Group>
    ),
  },
];

const ContentPage = () => {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(null);
  const query = useInfiniteQuery({
    queryKey: NEWS_KEY,
    queryFn: ({pageParam}) => listNews(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({nextOffset}) => nextOffset,
    select: ({pages}) => ({items: pages.flatMap(({items}) => items)}),
  });
  const write = (
    <Button
      leftSection={<IconPlus size={18} aria-hidden />}
      onClick={() => setEditing({})}>
      {t('content.write')}
    </Button>
  );
  return (
    <Page title={t('shell.pages.content')} actions={write}>
      <Stack>
        <PagedTable
          query={query}
          label={t('content.list')}
          columns={columnsFor(t, setEditing)}
          empty={t('content.none')}
        />
        {query.hasNextPage && (
          <Button
            variant="outline"
            loading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}>
            {t('content.older')}
          </Button>
        )}
      </Stack>
      {editing && (
        <NewsDialog item={editing} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
};

export default ContentPage;
