import {idParams} from '@telehealth/rules/schemas/fields';
import {
  bulkDiscountSchema,
  confirmedDiscountSchema,
  discountGroupsSchema,
  medicineEditSchema,
  medicineSchema,
} from '@telehealth/rules/schemas/medicines';
import {allow} from '../../http/route.js';
import {applyDiscount, discountGroups, previewDiscount} from './discounts.js';
import {addMedicine, editMedicine} from './editing.js';

export default async (app, {context}) => {
  app.post(
    '/api/admin/medicines',
    allow('admin', 'Add a medicine', {body: medicineSchema}),
    ({actor, body}) => addMedicine(context, actor, body),
  );

  app.patch(
    '/api/admin/medicines/:id',
    allow('admin', 'Edit, deactivate or reactivate a medicine', {
      params: idParams,
      body: medicineEditSchema,
    }),
    ({actor, params, body}) => editMedicine(context, actor, params.id, body),
  );

  app.get(
    '/api/admin/discounts/groups',
    allow('admin', 'Laboratories or ingredients to discount', {
      querystring: discountGroupsSchema,
    }),
    ({query}) => discountGroups(context, query),
  );

  app.post(
    '/api/admin/discounts/preview',
    allow('admin', 'What a bulk discount would change', {
      body: bulkDiscountSchema,
    }),
    ({body}) => previewDiscount(context, body),
  );

  app.post(
    '/api/admin/discounts',
    allow('admin', 'Apply a previewed bulk discount', {
      body: confirmedDiscountSchema,
    }),
    ({actor, body}) => applyDiscount(context, actor, body),
  );
};
