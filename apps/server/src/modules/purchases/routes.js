import {offsetQuery} from '@telehealth/rules/schemas/fields';
import {allow} from '../../http/route.js';
import {erasePurchases, exportPurchases, listPurchases} from './service.js';

export default async (app, {context}) => {
  context.reactions.on('member.exporting', exportPurchases);
  context.reactions.on('member.erased', erasePurchases);

  app.get(
    '/api/purchases',
    allow(
      'member',
      "The member's purchases, newest first, and the total saved",
      {querystring: offsetQuery},
    ),
    ({actor, query}) => listPurchases(context, actor, query),
  );
};
