import {Readable} from 'node:stream';
import {SECOND} from '@telehealth/rules/dates';
import {idParams} from '@telehealth/rules/schemas/fields';
import {
  MAX_IMPORT_BYTES,
  applyInput,
  importOptions,
  kindParams,
} from '@telehealth/rules/schemas/imports';
import {allow, noContent} from '../../http/route.js';
import {openUpload} from '../../http/upload.js';
import {EXCEL_CSV, exportCsv} from './export.js';
import {createJobs} from './jobs.js';

export default async (app, {context}) => {
  const jobs = createJobs(context);
  context.deadlines.add(jobs.sweep, {everyMs: 15 * SECOND});
  app.addHook('onClose', jobs.stop);

  app.post(
    '/api/admin/imports',
    allow('admin', 'Upload a CSV or XLSX `file` and start its preview', {
      querystring: kindParams,
    }),
    async (request) =>
      jobs.upload(
        request.actor,
        request.query.kind,
        await openUpload(request, MAX_IMPORT_BYTES),
      ),
  );

  app.get(
    '/api/admin/imports/:id',
    allow('admin', 'An import’s progress or outcome', {params: idParams}),
    ({actor, params}) => jobs.find(actor, params.id),
  );

  app.post(
    '/api/admin/imports/:id/preview',
    allow('admin', 'Preview the file again with other options', {
      params: idParams,
      body: importOptions,
    }),
    ({actor, params, body}) => jobs.preview(actor, params.id, body),
  );

  app.post(
    '/api/admin/imports/:id/apply',
    allow('admin', 'Write what was previewed, all or nothing', {
      params: idParams,
      body: applyInput,
    }),
    ({actor, params, body}) => jobs.apply(actor, params.id, body),
  );

  app.delete(
    '/api/admin/imports/:id',
    allow('admin', 'Stop an import and forget its file', {params: idParams}),
    noContent(({actor, params}) => jobs.discard(actor, params.id)),
  );

  app.get(
    '/api/admin/exports/:kind',
    allow('admin', 'A whole table as CSV', {params: kindParams}),
    ({params: {kind}}, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${kind}.csv"`)
        .send(
          Readable.from(exportCsv(context, kind, EXCEL_CSV), {
            objectMode: false,
          }),
        ),
  );
};
