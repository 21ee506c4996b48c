import {formatCpf} from '@telehealth/rules/cpf';
import {isBirthDate, memberInput} from '@telehealth/rules/schemas/members';
import {anyOf} from '../../../database/anyOf.js';
import {
  hasUsedService,
  lockedFieldIn,
  membersChanged,
} from '../../members/identity.js';
import {
  RowFault,
  checkWith,
  readCode,
  readDate,
  readWord,
} from '../reading/cells.js';

const schema = memberInput.partial();
const NEEDED_WHEN_NEW = [
  'name',
  'birthDate',
  'planName',
  'cardNumber',
  'cardValidUntil',
];

// The check digits confirm that the missing digits were leading zeros.
const readCpfCell = (cell) =>
  readCode(cell).replace(/^\d{3,10}$/, (digits) => digits.padStart(11, '0'));

const readStatus = readWord(
  [
    ['active', 'active, ativo, ativa, ativo(a), vigente'],
    [
      'suspended',
      'suspended, suspenso, suspensa, suspenso(a), bloqueado, bloqueada',
    ],
    [
      'ended',
      'ended, cancelled, canceled, inactive, encerrado, encerrada, cancelado, cancelada, inativo, inativa, desligado, desligada, excluido, excluida',
    ],
  ],
  'status_invalid',
);

const withoutLeadingZeros = (code) => code.replace(/^0+/, '');

export const members = {
  subject: 'member',
  derivedTables: ['memberWords'],
  unique: ['key', 'cardNumber'],
  exportOnly: (query) => query.where('erasedAt', 'is', null),
  // Only the CPF is needed, so that a file may change just the status.
  columns: {
    cpf: {
      required: true,
      headings: ['CPF', 'CPF do beneficiário', 'Número do CPF', 'Nº CPF'],
      read: readCpfCell,
    },
    name: {
      headings: [
        'Nome',
        'Nome completo',
        'Nome do beneficiário',
        'Beneficiário',
        'Full name',
      ],
    },
    birthDate: {
      headings: [
        'Data de nascimento',
        'Nascimento',
        'Data nasc.',
        'Dt. nascimento',
        'Dt. nasc.',
        'Date of birth',
      ],
      read: readDate,
    },
    email: {headings: ['E-mail', 'Endereço de e-mail']},
    phone: {
      headings: [
        'Celular',
        'Telefone',
        'Telefone celular',
        'Fone',
        'Tel',
        'Mobile',
      ],
      read: readCode,
    },
    planName: {headings: ['Plano', 'Nome do plano', 'Plan']},
    cardNumber: {
      headings: [
        'Número do cartão',
        'Cartão',
        'Nº do cartão',
        'Carteirinha',
        'Número da carteirinha',
        'Nº da carteirinha',
        'Carteira',
        'Número da carteira',
        'Card',
      ],
      read: readCode,
    },
    cardValidUntil: {
      headings: [
        'Validade do cartão',
        'Validade',
        'Validade da carteirinha',
        'Data de validade',
        'Válido até',
        'Cartão válido até',
        'Valid until',
      ],
      read: readDate,
    },
    status: {
      neverBlank: true,
      headings: ['Situação', 'Situação do plano', 'Situação cadastral'],
      read: readStatus,
    },
  },

  toRecord: (values, {today}) => {
    const given = checkWith(schema, values);
    if (given.birthDate && !isBirthDate(given.birthDate, today)) {
      throw new RowFault('birth_date_invalid', {field: 'birthDate'});
    }
    return {
      key: given.cpf,
      keyField: 'cpf',
      given,
      defaults: {email: '', phone: '', status: 'active'},
    };
  },

  // `run.cardHolders` keeps who held each card before the import, so that a
  // preview and its apply refuse the same rows.
  find: async (db, records, run) => {
    const rows = await db
      .selectFrom('members')
      .select(['id', 'erasedAt', ...Object.keys(members.columns)])
      .where('cpf', '=', anyOf(records.map(({key}) => key)))
      .execute();
    const stored = new Map(rows.map((row) => [row.cpf, row]));
    const changing = (field) =>
      records.filter(
        ({key, given}) =>
          given[field] && given[field] !== stored.get(key)?.[field],
      );

    const newCards = changing('cardNumber');
    const holders = await db
      .selectFrom('members')
      .select(['cpf', 'cardNumber'])
      .where(
        'cardNumber',
        '=',
        anyOf(newCards.map(({given}) => given.cardNumber)),
      )
      .execute();
    run.cardHolders ??= new Map();
    for (const holder of [
      ...holders,
      ...newCards.map(({key}) => stored.get(key)).filter(Boolean),
    ]) {
      run.cardHolders.set(holder.cardNumber, holder.cpf);
    }

    const reborn = changing('birthDate').filter(({key}) => stored.has(key));
    if (reborn.length > 0) {
      const known = await db
        .selectFrom('members')
        .select('cpf')
        .where('cpf', '=', anyOf(reborn.map(({key}) => key)))
        .where(hasUsedService)
        .execute();
      known.forEach(({cpf}) => (stored.get(cpf).identityLocked = true));
    }
    return stored;
  },

  // An import never undoes a deletion.
  leavesAlone: (stored) => stored.erasedAt !== null,

  settle: ({given}, stored, {cardHolders, columns}) => {
    const lacking = stored
      ? []
      : NEEDED_WHEN_NEW.filter((field) => !given[field]);
    const unmapped = lacking.filter((field) => !columns[field]);
    if (unmapped.length > 0) {
      const named = unmapped.map(
        (field) => `${field} (${members.columns[field].headings[0]})`,
      );
      throw new RowFault('row_needs_columns', {
        field: 'cpf',
        details: {columns: named.join(', ')},
      });
    }
    if (lacking.length > 0) {
      throw new RowFault('cell_empty', {field: lacking[0]});
    }
    const locked = stored && lockedFieldIn(given, stored);
    if (locked) {
      throw new RowFault('identity_locked', {field: locked});
    }
    if (stored && given.cardNumber === withoutLeadingZeros(stored.cardNumber)) {
      return {...given, cardNumber: stored.cardNumber};
    }
    if ((cardHolders.get(given.cardNumber) ?? given.cpf) !== given.cpf) {
      throw new RowFault('card_number_taken', {field: 'cardNumber'});
    }
    return given;
  },

  labelOf: ({name, cpf}) => `${name} · ${formatCpf(cpf)}`,
  applied: membersChanged,
};
