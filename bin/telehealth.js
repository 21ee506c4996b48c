#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {launch} from '../scripts/launcher.js';

// The package leaves this file out, since it comes with its pages built.
const checkout = new URL('../scripts/checkout.js', import.meta.url);

await launch(async () => {
  if (existsSync(checkout)) {
    const {completeCheckout} = await import(checkout);
    await completeCheckout(process.argv.slice(2)).catch((error) => {
      console.error(error.message);
      process.exit(1);
    });
  }
  await import('../apps/server/src/cli/index.js');
});
