import {openContext} from '../context.js';
import {seedDemo} from '../demo/seed.js';
import {asDemo} from '../demo/settings.js';
import {claimInstallation, findInstallation} from '../installation.js';
import {OperatorError, readSettings} from '../settings.js';

// Opens the installation that the settings name. Without a SECRET_KEY that is the demo.
export const openInstallation = async (settings, {mayStartDemo} = {}) => {
  const context = await openContext(
    settings.secretKey ? settings : asDemo(settings),
  );
  try {
    // Real data must never land among the demo's public passwords by oversight.
    if (
      !settings.secretKey &&
      settings.databaseUrl &&
      !mayStartDemo &&
      !(await findInstallation(context.db))?.demo
    ) {
      throw new OperatorError('Set SECRET_KEY, as for `telehealth serve`.');
    }
    await (context.settings.demo ? seedDemo : claimInstallation)(context);
  } catch (error) {
    await context.close();
    throw error;
  }
  return context;
};

// For a command that does one job and ends.
export const withContext = async (job) => {
  const context = await openInstallation({
    ...readSettings(),
    logLevel: 'silent',
  });
  try {
    return await job(context);
  } finally {
    await context.close();
  }
};

// For `.catch`: says what was not found.
export const whenNotFound = (message) => (error) => {
  throw error.code === 'not_found' ? new OperatorError(message) : error;
};
