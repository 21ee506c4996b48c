import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseOrRefuse} from '../problems.js';
import {pharmacyInput, pharmacyKey} from './pharmacies.js';

const read = (fields) =>
  parseOrRefuse(pharmacyInput, {
    name: 'Boa  Saúde',
    address: ' Rua A, 1 ',
    city: 'Manaus',
    ...fields,
  });

test('the postcode gives the state, and the state gives the time zone', () => {
  const {state, timeZone} = read({postcode: '69.010-000'});
  assert.deepEqual([state, timeZone], ['AM', 'America/Manaus']);
  assert.equal(read({state: 'acre'}).timeZone, 'America/Rio_Branco');
  assert.equal(
    read({state: 'AM', timeZone: 'America/Eirunepe'}).timeZone,
    'America/Eirunepe',
  );
});

test('values survive a spreadsheet', () => {
  const {cnpj, postcode, lat} = read({
    cnpj: '1222333000128',
    postcode: '1310100',
    lat: '-23,5',
    lng: -46,
  });
  assert.deepEqual(
    [cnpj, postcode, lat],
    ['01222333000128', '01310100', -23.5],
  );
});

test('the key is the CNPJ, or else the name and address', () => {
  assert.equal(
    pharmacyKey(read({cnpj: '12.abc.345/01de-35'})),
    '12ABC34501DE35',
  );
  assert.equal(pharmacyKey(read({})), pharmacyKey(read({name: 'BOA SAUDE'})));
  assert.notEqual(pharmacyKey(read({})), pharmacyKey(read({city: 'Belém'})));
});

test('each mistake is named beside its field', () => {
  assert.throws(
    () =>
      read({
        cnpj: '11.222.333/0001-80',
        state: 'XX',
        postcode: '123',
        lat: -46.6,
        lng: -23.5,
      }),
    {
      fields: {
        cnpj: 'cnpj_invalid',
        state: 'state_invalid',
        postcode: 'postcode_invalid',
        lat: 'latitude_invalid',
        lng: 'longitude_invalid',
      },
    },
  );
  assert.throws(() => read({lat: -3}), {
    fields: {lng: 'coordinates_incomplete'},
  });
});
