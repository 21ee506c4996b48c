import {Badge, Group} from '@mantine/core';
import {useSessionStorage} from '@mantine/hooks';
import {IconPencil} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton.jsx';
import {BusyButton} from '../../components/BusyButton.jsx';
import {GrowingTable} from '../../components/GrowingTable.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {Page} from '../../components/Page.jsx';
import {TwoLines} from '../../components/TwoLines.jsx';
import {useAction} from '../../hooks/useAction.js';
import {useGrowingList} from '../../hooks/useGrowingList.js';
import {formatDateTime} from '../../utils/format.js';
import {listNews, NEWS_KEY, setPublished} from './news.js';
import {NewsDialog} from './NewsDialog.jsx';

const PublishButton = ({item: {id, title, published}}) => {
  const {t} = useTranslation();
  const move = published ? 'unpublish' : 'publish';
  const action = useAction(() => setPublished(id, !published), {
    refresh: NEWS_KEY,
    done: t(`content.done.${move}`),
  });
  const label = t(`content.${move}`);
  return (
    <BusyButton
      w={130}
      px="sm"
      variant={published ? 'outline' : 'filled'}
      aria-label={`${label}: ${title}`}
      loading={action.isPending}
      onClick={() => action.mutate()}>
      {label}
    </BusyButton>
  );
};

const columnsFor = (t, onEdit) => [
  {
    title: t('content.fields.title'),
    miw: 220,
    cell: ({title, authorRole, mediaType}) => (
      <TwoLines
        fw={700}
        first={title}
        second={`${t(`content.authorRoles.${authorRole}`)} · ${t(`content.mediaTypes.${mediaType}`)}`}
      />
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
    ta: 'right',
    w: 220,
    cell: (item) => (
      <Group gap="sm" justify="flex-end" wrap="nowrap">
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
  // Stored, so that a reload or a new sign-in comes back to the item and its draft.
  const [editing, setEditing] = useSessionStorage({
    key: 'openNews',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  const query = useGrowingList({queryKey: [NEWS_KEY], load: listNews});
  const write = (
    <AddButton onClick={() => setEditing({})}>{t('content.write')}</AddButton>
  );
  return (
    <Page title={t('shell.pages.content')} actions={write}>
      <GrowingTable
        query={query}
        label={t('content.list')}
        columns={columnsFor(t, setEditing)}
        empty={t('content.none')}
        moreLabel={t('content.older')}
      />
      {editing && (
        <NewsDialog item={editing} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
};

export default ContentPage;
