import {pharmacyInput, pharmacyKey} from '@telehealth/rules/schemas/pharmacies';
import {anyOf} from '../../../database/anyOf.js';
import {checkWith, readCode, readYesNo} from '../reading/cells.js';

export const pharmacies = {
  subject: 'pharmacy',
  unique: ['key'],
  columns: {
    cnpj: {headings: ['CNPJ da farmácia'], read: readCode},
    name: {
      required: true,
      headings: [
        'Nome',
        'Nome fantasia',
        'Farmácia',
        'Nome da farmácia',
        'Razão social',
        'Pharmacy',
      ],
    },
    address: {required: true, headings: ['Endereço', 'Logradouro', 'Rua']},
    neighborhood: {headings: ['Bairro', 'Neighbourhood']},
    city: {required: true, headings: ['Cidade', 'Município', 'Town']},
    state: {headings: ['UF', 'Estado']},
    postcode: {
      headings: ['CEP', 'Código postal', 'Postal code', 'Zip', 'Zip code'],
      read: readCode,
    },
    phone: {headings: ['Telefone', 'Fone', 'Tel'], read: readCode},
    lat: {headings: ['Latitude']},
    lng: {headings: ['Longitude', 'Lon', 'Long']},
    timeZone: {headings: ['Fuso horário', 'Fuso']},
    openingHours: {
      headings: [
        'Horário de funcionamento',
        'Horário de atendimento',
        'Horário',
        'Horários',
        'Funcionamento',
        'Hours',
      ],
    },
    accredited: {
      headings: ['Credenciada', 'Credenciado', 'Conveniada'],
      read: readYesNo,
    },
  },

  toRecord: (values) => {
    const pharmacy = checkWith(pharmacyInput, values);
    const key = pharmacyKey(pharmacy);
    return {
      key,
      keyField: pharmacy.cnpj ? 'cnpj' : 'name',
      given: Object.fromEntries(
        Object.keys(values).map((field) => [field, pharmacy[field]]),
      ),
      defaults: {...pharmacy, importKey: key},
    };
  },

  find: async (db, records) => {
    const rows = await db
      .selectFrom('pharmacies')
      .selectAll()
      .where('importKey', '=', anyOf(records.map(({key}) => key)))
      .execute();
    return new Map(rows.map((row) => [row.importKey, row]));
  },

  // A stored time zone may have been set by hand: it changes only with the state.
  settle: ({given, defaults: {state, timeZone}}, stored) =>
    state &&
    state !== stored?.state &&
    (given.state || given.postcode !== stored?.postcode)
      ? {state, timeZone, ...given}
      : given,

  labelOf: ({name, city}) => `${name} · ${city}`,
};
