import {Problem} from '@telehealth/rules/problems';
import {Command} from 'commander';
import {importFolder} from '../platform/folder.js';
import {OperatorError} from '../settings.js';

const program = new Command('telehealth')
  .description('Telehealth Guidance server')
  .showHelpAfterError();

// Each file's default export adds its commands to the program.
for (const commands of await importFolder(import.meta.dirname, 'commands')) {
  commands.default(program);
}

await program.parseAsync().catch((error) => {
  // A system or database error has a code, and says enough without its stack.
  const explained =
    error instanceof OperatorError || error instanceof Problem || error.code;
  console.error(explained ? error.message || error.code : error);
  process.exit(1);
});
