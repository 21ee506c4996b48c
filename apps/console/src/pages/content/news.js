import {Problem} from '@telehealth/rules/problems';
import {NEWS_MEDIA_MAX_BYTES} from '@telehealth/rules/schemas/news';
import {api} from '../../services/api.js';

const NEWS = '/api/editor/news';
const MEDIA = '/api/editor/media';

export const NEWS_KEY = ['editorNews'];

export const listNews = (offset) => api.get(NEWS, {offset});

export const saveNews = (id, values) =>
  id ? api.put(`${NEWS}/${id}`, values) : api.post(NEWS, values);

export const setPublished = (id, published) =>
  api.put(`${NEWS}/${id}/published`, {published});

export const downloadMedia = (id, signal) =>
  api.download(`${MEDIA}/${id}`, {signal, timeout: 0});

export const uploadMedia = async (file, onProgress) => {
  if (file.size > NEWS_MEDIA_MAX_BYTES) {
    throw new Problem('file_too_large', {
      details: {megabytes: NEWS_MEDIA_MAX_BYTES / 1024 ** 2},
    });
  }
  return api.upload(MEDIA, {}, file, {
    timeout: 0,
    onUploadProgress: ({progress = 0}) => onProgress(progress),
  });
};
