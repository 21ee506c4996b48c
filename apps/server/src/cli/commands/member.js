import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {parseOrRefuse} from '@telehealth/rules/problems';
import {cpf} from '@telehealth/rules/schemas/fields';
import {memberChanges} from '@telehealth/rules/schemas/members';
import {correctIdentity} from '../../modules/members/admin.js';
import {OperatorError} from '../../settings.js';
import {whenNotFound, withContext} from '../withContext.js';

const correction = memberChanges.extend({storedCpf: cpf});

const correct = async (typedCpf, options) => {
  const {storedCpf, ...changes} = parseOrRefuse(correction, {
    ...options,
    storedCpf: typedCpf,
  });
  if (Object.keys(changes).length === 0) {
    throw new OperatorError('Give --cpf, --birth-date or both.');
  }
  const member = await withContext((context) =>
    correctIdentity(context, storedCpf, changes),
  ).catch(whenNotFound(`No member has the CPF ${formatCpf(storedCpf)}.`));
  console.log(
    `${member.name}: CPF ${formatCpf(member.cpf)}, born ${formatCalendarDate(member.birthDate)}.`,
  );
};

export default (program) =>
  program
    .command('member')
    .description('correct what administrators cannot')
    .command('correct <stored-cpf>')
    .description('correct a locked CPF or birth date, from the member’s own ID')
    .option('--cpf <cpf>', 'the right CPF')
    .option('--birth-date <date>', 'the right date, as DD/MM/YYYY')
    .action(correct);
