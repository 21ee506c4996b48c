import {id, idParams} from '@telehealth/rules/schemas/fields';
import {
  accreditationInput,
  counterKeyInput,
  locatorQuery,
  pharmacyInput,
  pharmacyListQuery,
} from '@telehealth/rules/schemas/pharmacies';
import {allow, noContent} from '../../http/route.js';
import {createPharmacy, editPharmacy, listPharmacies} from './admin.js';
import {issueKey, listKeys, loadCounter, revokeKey} from './keys.js';
import {locatePharmacies} from './locator.js';

export default async (app, {context}) => {
  context.actors.addSource((tokenHash) => loadCounter(context.db, tokenHash));
  const edit = ({actor, params, body}) =>
    editPharmacy(context, actor, params.id, body);

  app.get(
    '/api/pharmacies',
    allow(
      'signedIn',
      'Accredited pharmacies near a position, in a city or by postcode',
      {querystring: locatorQuery},
    ),
    ({query}) => locatePharmacies(context, query),
  );

  app.get(
    '/api/admin/pharmacies',
    allow('admin', 'Search every pharmacy', {querystring: pharmacyListQuery}),
    ({query}) => listPharmacies(context, query),
  );
  app.post(
    '/api/admin/pharmacies',
    allow('admin', 'Add a pharmacy', {body: pharmacyInput}),
    ({actor, body}) => createPharmacy(context, actor, body),
  );
  app.put(
    '/api/admin/pharmacies/:id',
    allow('admin', 'Edit a pharmacy', {params: idParams, body: pharmacyInput}),
    edit,
  );
  app.put(
    '/api/admin/pharmacies/:id/accreditation',
    allow('admin', 'Accredit a pharmacy, or end its accreditation', {
      params: idParams,
      body: accreditationInput,
    }),
    edit,
  );

  app.get(
    '/api/admin/pharmacies/:id/keys',
    allow('admin', "A pharmacy's counter keys", {params: idParams}),
    ({params}) => listKeys(context, params.id),
  );
  app.post(
    '/api/admin/pharmacies/:id/keys',
    allow('admin', 'Issue a counter key, shown only once', {
      params: idParams,
      body: counterKeyInput,
    }),
    ({actor, params, body}) => issueKey(context, actor, params.id, body),
  );
  app.delete(
    '/api/admin/pharmacies/:id/keys/:keyId',
    allow('admin', 'Revoke a counter key', {
      params: idParams.extend({keyId: id}),
    }),
    noContent(({actor, params}) => revokeKey(context, actor, params)),
  );
};
