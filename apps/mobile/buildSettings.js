/* global __dirname, process */
// Run by Gradle and Xcode, so that they see the settings that the bundle gets:
// the environment first, then .env. Prints them as JSON.
const fs = require('node:fs');
const path = require('node:path');
const {version} = require('./package.json');

const envFile = path.join(__dirname, '.env');
if (fs.existsSync(envFile)) {
  process.loadEnvFile(envFile);
}

const settings = {
  version,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  googleMapsKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
};

if (
  process.argv.includes('--release') &&
  !/^https:\/\/./.test(settings.apiUrl)
) {
  console.error(
    'error: a release build needs EXPO_PUBLIC_API_URL=https://… in apps/mobile/.env',
  );
  process.exit(1);
}
console.log(JSON.stringify(settings));
