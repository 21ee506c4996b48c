import {idParams} from '@telehealth/rules/schemas/fields';
import {
  catalogueSearchSchema,
  medicineSearchSchema,
} from '@telehealth/rules/schemas/medicines';
import {allow} from '../../http/route.js';
import {openCatalogue} from './catalogue.js';
import {cheaperEquivalents} from './equivalents.js';
import {findMedicine} from './queries.js';
import {eraseSaved, listSaved, removeSaved, saveMedicine} from './saved.js';
import {sendPage} from './sendPage.js';

export default async (app, {context}) => {
  const catalogue = openCatalogue(context);
  app.addHook('onClose', catalogue.close);
  const byId = {params: idParams};
  const search = async (reply, query) =>
    sendPage(reply, (await catalogue.current()).search(query));

  context.reactions.on('member.exporting', async (reading, actor) => ({
    savedMedicines: (await listSaved(reading, actor)).items,
  }));
  context.reactions.on('member.erased', eraseSaved);

  app.get(
    '/api/medicines',
    allow('priceReader', 'Search by name, ingredient, strength or barcode', {
      querystring: medicineSearchSchema,
    }),
    ({query}, reply) => search(reply, query),
  );

  app.get(
    '/api/admin/medicines',
    allow('admin', 'Search or list the catalogue, inactive medicines too', {
      querystring: catalogueSearchSchema,
    }),
    ({query}, reply) => search(reply, {...query, anyField: true}),
  );

  app.get(
    '/api/medicines/:id',
    allow('priceReader', 'One medicine, with its current price', byId),
    ({params}) => findMedicine(context.db, params.id),
  );

  app.get(
    '/api/medicines/:id/cheaper',
    allow('priceReader', 'The same medicine at a lower unit price', byId),
    async ({params}) =>
      cheaperEquivalents(context, await catalogue.current(), params.id),
  );

  app.get(
    '/api/saved-medicines',
    allow('member', 'My medicines, with current prices and their total'),
    ({actor}) => listSaved(context, actor),
  );

  app.put(
    '/api/saved-medicines/:id',
    allow('member', 'Add to My medicines, and get the list', byId),
    ({actor, params}) => saveMedicine(context, actor, params.id),
  );

  app.delete(
    '/api/saved-medicines/:id',
    allow('member', 'Remove from My medicines, and get the list', byId),
    ({actor, params}) => removeSaved(context, actor, params.id),
  );
};
