import {z} from 'zod';
import {id, instant, optionalText, requiredText} from './fields.js';

export const MESSAGE_MAX_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 50;
export const PHOTO_MAX_BYTES = 10 * 1024 * 1024;
export const DISCLAIMER_VERSION = 1;

const sequenceNumber = z.coerce.number().int().min(0).max(2_000_000_000);

export const kindInput = z.object({kind: z.enum(['care', 'psychology'])});
export const disclaimerInput = z.object({
  channel: z.enum(['chat', 'video']),
  version: z.int().min(1).max(1000).default(DISCLAIMER_VERSION),
});

export const messageInput = z
  .object({
    id,
    threadId: id,
    text: optionalText(MESSAGE_MAX_LENGTH, 'message_too_long').nullish(),
    imageId: id.nullish(),
  })
  .refine(({text, imageId}) => text || imageId, {
    path: ['text'],
    message: 'message_empty',
  });
export const messagePageInput = z.object({
  after: sequenceNumber.optional(),
  before: sequenceNumber.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(MESSAGE_PAGE_SIZE),
});
export const typingInput = z.object({threadId: id});
export const readUpToInput = z.object({seq: sequenceNumber});
export const handOverInput = z.object({staffId: id.nullable()});

const summaryInput = z.object({
  summary: requiredText(4000, 'summary_required'),
  guidance: optionalText(4000).default(''),
});
export const signInput = summaryInput.extend({
  safetyNote: optionalText(1000).default(''),
});
export const closeChatInput = summaryInput.extend({lastSeq: sequenceNumber});
export const phoneContactInput = summaryInput.extend({
  id,
  memberId: id,
  startedAt: instant.optional(),
});
export const addendumInput = z.object({text: requiredText(4000)});

export const signalInput = z.object({
  callId: id,
  signal: z.record(z.string(), z.unknown()),
});
export const dutyInput = z.object({onDuty: z.boolean()});
export const memberSearchInput = z.object({q: requiredText(100)});
