import {sql} from 'kysely';
import {notFound, refuseOn} from '../../database/errors.js';
import {readPage} from '../../database/page.js';

const selectNews = (db) =>
  db
    .selectFrom('news')
    .leftJoin('newsMedia', 'newsMedia.id', 'mediaId')
    .selectAll('news')
    .select('mime');

const showItem = ({mime, ...item}) => ({
  ...item,
  mediaType: mime?.split('/')[0] ?? 'none',
  mediaUrl:
    item.mediaId &&
    `/api/${item.published ? 'news' : 'editor'}/media/${item.mediaId}`,
});

const page = async (query, {category, ...paging}) => {
  const {rows, nextOffset} = await readPage(
    query
      .$if(Boolean(category), (all) => all.where('category', '=', category))
      .orderBy('news.id'),
    paging,
  );
  return {items: rows.map(showItem), nextOffset};
};

const selectPublished = (db) => selectNews(db).where('published', '=', true);
const one = async (query, id) =>
  showItem(
    await query.where('news.id', '=', id).executeTakeFirstOrThrow(notFound),
  );

export const listFeed = ({db}, query) =>
  page(selectPublished(db).orderBy('publishedAt', 'desc'), query);
export const readPublished = ({db}, id) => one(selectPublished(db), id);
export const listForEditor = ({db}, query) =>
  page(selectNews(db).orderBy('updatedAt', 'desc'), query);

const write = async (db, statement) => {
  const {id} = await statement
    .returning('id')
    .executeTakeFirstOrThrow(notFound)
    .catch(refuseOn({news_media_key: 'media_missing'}));
  return one(selectNews(db), id);
};

export const createItem = ({db, clock}, item) =>
  write(db, db.insertInto('news').values({...item, updatedAt: clock.now()}));

export const updateItem = ({db, clock}, id, changes) =>
  write(
    db,
    db
      .updateTable('news')
      .set({...changes, updatedAt: clock.now()})
      .where('id', '=', id),
  );

// An item published again keeps its first date.
export const setPublished = (context, id, published) =>
  updateItem(context, id, {
    published,
    ...(published && {
      publishedAt: sql`coalesce(published_at, ${context.clock.now()})`,
    }),
  });
