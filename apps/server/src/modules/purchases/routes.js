import {offset} from '@telehealth/rules/schemas/pharmacies';
import {z} from 'zod';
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
      {querystring: z.object({offset})},
    ),
    ({actor, query}) => listPurchases(context, actor, query),
  );
};
