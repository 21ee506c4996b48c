import {launch} from './launcher.js';

await launch(async () => {
  const {tasks} = await import('./tasks.js');
  const {installPackages} = await import('./install.js');
  const [name, ...args] = process.argv.slice(2);
  try {
    await installPackages();
    await tasks[name](args);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
});
