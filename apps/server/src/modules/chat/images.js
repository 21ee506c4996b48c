import {HOUR} from '@telehealth/rules/dates';
import {PHOTO_MAX_BYTES} from '@telehealth/rules/schemas/care';
import {notFound} from '../../database/errors.js';
import {openUpload} from '../../http/upload.js';
import {preparePhoto} from '../../platform/photos.js';
import {limitRate} from '../accounts/throttle.js';
import {threadToRead, threadToWrite} from './messages.js';

const PHOTOS_AN_HOUR = 120;

export const storeImage = async (context, request, threadId) => {
  const {db, files, clock} = context;
  await threadToWrite(context, request.actor, threadId);
  await limitRate(context, {
    key: `photos ${request.actor.id}`,
    max: PHOTOS_AN_HOUR,
    windowMs: HOUR,
  });
  const {chunks} = await openUpload(request, PHOTO_MAX_BYTES);
  const imageId = await files.save(await preparePhoto(chunks));
  await db
    .insertInto('threadImages')
    .values({id: imageId, threadId, createdAt: clock.now()})
    .execute();
  return {imageId};
};

export const readImage = async (context, asker, {id: threadId, imageId}) => {
  await threadToRead(context, asker, threadId);
  await context.db
    .selectFrom('threadImages')
    .select('id')
    .where((eb) => eb.and({id: imageId, threadId}))
    .executeTakeFirstOrThrow(notFound);
  return context.files.read(imageId);
};
