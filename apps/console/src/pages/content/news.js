import {NEWS_MEDIA_MAX_BYTES} from '@telehealth/rules/schemas/news';
import {api} from '../../services/api.js';
import {sizeProblem} from '../../utils/sizeProblem.js';

const NEWS = '/api/editor/news';
const MEDIA = '/api/editor/media';

export const NEWS_KEY = 'editorNews';

export const listNews = (offset) => api.get(NEWS, {offset});

export const saveNews = (id, values) =>
  id ? api.put(`${NEWS}/${id}`, values) : api.post(NEWS, values);

export const setPublished = (id, published) =>
  api.put(`${NEWS}/${id}/published`, {published});

export const downloadMedia = (id, signal) =>
  api.download(`${MEDIA}/${id}`, {signal, timeout: 0});

export const uploadMedia = async (file, onProgress) => {
  const tooLarge = sizeProblem(file, NEWS_MEDIA_MAX_BYTES);
  if (tooLarge) {
    throw tooLarge;
  }
  return api.upload(MEDIA, {}, file, {
    timeout: 0,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
};
