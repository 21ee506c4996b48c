import {version} from '../../../package.json';
import {allowedEvent} from './crashEvent';

let sentry;

export const startCrashReports = (dsn = process.env.EXPO_PUBLIC_SENTRY_DSN) => {
  if (!dsn) {
    return;
  }
  sentry = require('@sentry/react-native');
  sentry.init({
    dsn,
    release: `telehealth@${version}`,
    // The native SDK's events never pass through beforeSend, and it would keep
    // undelivered reports on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.createReactNativeRewriteFrames(),
      sentry.dedupeIntegration(),
    ],
    beforeSend: allowedEvent,
  });
};

export const reportCrash = (error) => {
  sentry?.captureException(error);
};
