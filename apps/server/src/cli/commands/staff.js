import {STAFF_ROLES, isClinical} from '@telehealth/rules/access';
import {parseOrRefuse} from '@telehealth/rules/problems';
import {
  email,
  optionalText,
  requiredText,
} from '@telehealth/rules/schemas/fields';
import {Option} from 'commander';
import {z} from 'zod';
import {
  addStaff,
  removeStaff,
  resetStaff,
} from '../../modules/accounts/staff.js';
import {OperatorError} from '../../settings.js';
import {whenNotFound, withContext} from '../withContext.js';

const newStaff = z.object({
  email,
  name: requiredText(200),
  role: z.string(),
  registryNumber: optionalText(40).default(''),
});

const printCredentials = ({password, totp}) =>
  console.log(
    `Password: ${password}\nAuthenticator key: ${totp.secret.base32}\nAuthenticator link: ${totp}\n` +
      'These are shown once. Hand them over in person.',
  );

const add = async (address, {registry, ...options}) => {
  const person = parseOrRefuse(newStaff, {
    ...options,
    email: address,
    registryNumber: registry,
  });
  if (isClinical(person) && !person.registryNumber) {
    throw new OperatorError(
      'A clinical role needs --registry, the COREN, CRM or CRP number.',
    );
  }
  printCredentials(await withContext((context) => addStaff(context, person)));
};

const onExisting = (action, report) => async (address) => {
  const person = parseOrRefuse(z.object({email}), {email: address});
  const result = await withContext((context) =>
    action(context, person.email),
  ).catch(whenNotFound(`No staff login uses ${person.email}.`));
  report(result);
};

export default (program) => {
  const staff = program
    .command('staff')
    .description('create or end staff logins');
  staff
    .command('add <email>')
    .description('create a login, and print its password and authenticator key')
    .requiredOption('--name <name>', 'the name that members see')
    .addOption(
      new Option('--role <role>').choices(STAFF_ROLES).makeOptionMandatory(),
    )
    .option('--registry <number>', 'COREN, CRM or CRP number')
    .action(add);
  staff
    .command('reset <email>')
    .description('replace a lost password and authenticator key')
    .action(onExisting(resetStaff, printCredentials));
  staff
    .command('remove <email>')
    .description('end a login and close its sockets')
    .action(onExisting(removeStaff, () => console.log('Removed.')));
};
