import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Sentry's native layer queues reports and sends them later, so an unreachable Sentry affects nothing. */
export function startCrashReporting(dsn: string, appVersion: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    release: `kalitka@${appVersion}`,
    sendDefaultPii: false,
    // Breadcrumbs would record console output, request URLs and the labels of tapped controls.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return (error) => void Sentry.captureException(error);
}
