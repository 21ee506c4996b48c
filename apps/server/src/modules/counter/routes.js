import {cardCheckInput, saleInput} from '@telehealth/rules/schemas/counter';
import {idParams, offsetQuery} from '@telehealth/rules/schemas/fields';
import {allow} from '../../http/route.js';
import {checkCard, describeCounter} from './cards.js';
import {listSales, recordSale, reverseSale} from './sales.js';

export default async (app, {context}) => {
  app.get(
    '/api/counter',
    allow('counter', 'The pharmacy that this key belongs to'),
    ({actor}) => describeCounter(context, actor),
  );
  app.post(
    '/api/counter/card-checks',
    allow('counter', "A card's standing and the member's name", {
      body: cardCheckInput,
    }),
    ({actor, body}) => checkCard(context, actor, body),
  );
  app.get(
    '/api/counter/sales',
    allow('counter', "The pharmacy's recent sales, without their buyers", {
      querystring: offsetQuery,
    }),
    ({actor, query}) => listSales(context, actor, query),
  );
  app.post(
    '/api/counter/sales',
    allow('counter', 'Record a sale, once for each id', {body: saleInput}),
    ({actor, body}) => recordSale(context, actor, body),
  );
  app.post(
    '/api/counter/sales/:id/reverse',
    allow('counter', 'Reverse a sale', {params: idParams}),
    ({actor, params}) => reverseSale(context, actor, params.id),
  );
};
