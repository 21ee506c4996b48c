import {idParams} from '@telehealth/rules/schemas/fields';
import {
  memberChanges,
  memberInput,
  memberListInput,
} from '@telehealth/rules/schemas/members';
import {allow} from '../../http/route.js';
import {
  createMember,
  editMember,
  listMembers,
  readForEditing,
} from './admin.js';

export default async (app, {context}) => {
  app.get(
    '/api/admin/members',
    allow('admin', 'List or search members', {querystring: memberListInput}),
    ({query}) => listMembers(context, query),
  );
  app.post(
    '/api/admin/members',
    allow('admin', 'Add a member', {body: memberInput}),
    ({actor, body}) => createMember(context, actor, body),
  );
  app.get(
    '/api/admin/members/:id',
    allow('admin', 'A member, for editing', {params: idParams}),
    ({params}) => readForEditing(context, params.id),
  );
  app.patch(
    '/api/admin/members/:id',
    allow('admin', 'Change a member’s details or status', {
      params: idParams,
      body: memberChanges,
    }),
    ({actor, params, body}) => editMember(context, actor, params.id, body),
  );
};
