import {DAY} from '@telehealth/rules/dates';
import {idParams as params} from '@telehealth/rules/schemas/fields';
import {
  NEWS_MEDIA_MAX_BYTES,
  feedInput,
  newsInput,
  publishedInput,
} from '@telehealth/rules/schemas/news';
import {allow} from '../../http/route.js';
import {sendStoredFile} from '../../http/sendFile.js';
import {openUpload} from '../../http/upload.js';
import {discardUnusedMedia, findMedia, storeMedia} from './media.js';
import {
  createItem,
  listFeed,
  listForEditor,
  readPublished,
  setPublished,
  updateItem,
} from './service.js';

export default async (app, {context}) => {
  const sendMedia = (publishedOnly) => async (request, reply) => {
    const media = await findMedia(context, request.params.id, {publishedOnly});
    if (publishedOnly) {
      reply.header('cache-control', 'max-age=3600');
    }
    return sendStoredFile(request, reply, context.files, media);
  };

  app.get(
    '/api/news',
    allow('signedIn', 'Published items, newest first', {
      querystring: feedInput,
    }),
    ({query}) => listFeed(context, query),
  );
  app.get(
    '/api/news/:id',
    allow('signedIn', 'A published item', {params}),
    (request) => readPublished(context, request.params.id),
  );
  // A video element sends no token, and what is published is no secret.
  app.get(
    '/api/news/media/:id',
    allow('anyone', 'A published item’s image or video', {params}),
    sendMedia(true),
  );

  app.get(
    '/api/editor/news',
    allow('editor', 'Every item, last edited first', {querystring: feedInput}),
    ({query}) => listForEditor(context, query),
  );
  app.post(
    '/api/editor/news',
    allow('editor', 'Write a draft', {body: newsInput}),
    ({body}) => createItem(context, body),
  );
  app.put(
    '/api/editor/news/:id',
    allow('editor', 'Edit an item', {params, body: newsInput}),
    (request) => updateItem(context, request.params.id, request.body),
  );
  app.put(
    '/api/editor/news/:id/published',
    allow('editor', 'Publish or unpublish', {params, body: publishedInput}),
    (request) =>
      setPublished(context, request.params.id, request.body.published),
  );
  app.post(
    '/api/editor/media',
    allow('editor', 'Upload an image or video as multipart `file`'),
    async (request) =>
      storeMedia(
        context,
        (await openUpload(request, NEWS_MEDIA_MAX_BYTES)).chunks,
      ),
  );
  app.get(
    '/api/editor/media/:id',
    allow('editor', 'Any uploaded image or video', {params}),
    sendMedia(false),
  );

  context.deadlines.add((now) => discardUnusedMedia(context, now), {
    everyMs: DAY,
  });
};
