import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/**
 * Returns the function that reports an error. Neither throws nor waits: Sentry starts its native
 * layer and sends reports in the background, but does not catch a failure of its own synchronous code.
 */
export function startCrashReporting(dsn: string, appVersion: string): (error: unknown) => void {
  try {
    Sentry.init({
      dsn,
      release: `kalitka@${appVersion}`,
      sendDefaultPii: false,
      // Breadcrumbs would record console output, request URLs and the labels of tapped controls.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  } catch (failure) {
    console.warn('Sentry.init failed; crash reporting is disabled.', failure);
  }
  return function reportError(error) {
    try {
      Sentry.captureException(error);
    } catch (failure) {
      console.warn('Sentry.captureException failed; the report is dropped.', failure);
    }
  };
}
