import {id} from '@telehealth/rules/schemas/fields';
import {z} from 'zod';
import {allow} from '../../http/route.js';
import {listChanges} from './service.js';

const querystring = z.object({
  subject: z.enum(['medicine', 'pharmacy', 'member']),
  subjectId: id.optional(),
  before: z.coerce.number().int().positive().optional(),
});

export default async (app, {context}) => {
  app.get(
    '/api/admin/changes',
    allow('admin', 'Who changed what, newest first', {querystring}),
    ({query}) => listChanges(context, query),
  );
};
