import {z} from 'zod';
import {id, optionalText, paging, requiredText} from './fields.js';

export const NEWS_CATEGORIES = ['tips', 'questions', 'nutrition', 'exercise'];
export const AUTHOR_ROLES = [
  'doctor',
  'nurse',
  'nutritionist',
  'physical_educator',
];
export const NEWS_MEDIA_MAX_BYTES = 100 * 1024 * 1024;

const category = z.enum(NEWS_CATEGORIES, 'field_required');

export const feedInput = z.object({
  category: category.optional(),
  ...paging,
});
export const newsInput = z.object({
  title: requiredText(200),
  category,
  body: requiredText(20_000),
  authorRole: z.enum(AUTHOR_ROLES, 'field_required'),
  mediaId: id.nullable().default(null),
  mediaDescription: optionalText(300).default(''),
});
export const publishedInput = z.object({published: z.boolean()});
