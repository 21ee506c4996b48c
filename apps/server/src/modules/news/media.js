import {DAY} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import {fileTypeStream} from 'file-type';
import {notFound} from '../../database/errors.js';
import {atomic} from '../../database/transaction.js';
import {discardFiles} from '../../platform/discardedFiles.js';
import {preparePhoto} from '../../platform/photos.js';

// The one container that both phones and every browser play.
const VIDEO_TYPE = 'video/mp4';

export const storeMedia = async ({db, files, clock}, chunks) => {
  const content = await fileTypeStream(ReadableStream.from(chunks));
  const found = content.fileType?.mime ?? '';
  const isVideo = [VIDEO_TYPE, 'video/x-m4v'].includes(found);
  if (!isVideo && !found.startsWith('image/')) {
    throw new Problem('media_type');
  }
  const id = await files.save(isVideo ? content : await preparePhoto(content));
  await db
    .insertInto('newsMedia')
    .values({
      id,
      mime: isVideo ? VIDEO_TYPE : 'image/jpeg',
      createdAt: clock.now(),
    })
    .execute();
  return {
    mediaId: id,
    mediaType: isVideo ? 'video' : 'image',
    mediaUrl: `/api/editor/media/${id}`,
  };
};

const itemsUsingIt = (eb) =>
  eb
    .selectFrom('news')
    .select('news.id')
    .whereRef('mediaId', '=', 'newsMedia.id');

export const findMedia = ({db}, id, {publishedOnly}) =>
  db
    .selectFrom('newsMedia')
    .selectAll()
    .where('id', '=', id)
    .$if(publishedOnly, (query) =>
      query.where((eb) =>
        eb.exists(itemsUsingIt(eb).where('published', '=', true)),
      ),
    )
    .executeTakeFirstOrThrow(notFound);

export const discardUnusedMedia = atomic(async (context, now) => {
  const unused = await context.db
    .deleteFrom('newsMedia')
    .where('createdAt', '<', new Date(now - 7 * DAY))
    .where((eb) => eb.not(eb.exists(itemsUsingIt(eb))))
    .returning('id')
    .execute();
  await discardFiles(
    context,
    unused.map(({id}) => id),
  );
});
