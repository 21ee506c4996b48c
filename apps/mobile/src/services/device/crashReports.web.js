// The preview reports to the browser's console, never to Sentry.
export const reportCrash = (error) => console.error(error);

export const startCrashReports = () => {};
