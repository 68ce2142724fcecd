export const consoleCrashReporter = { captureError: (error) => console.info('Crash report:', error) };
