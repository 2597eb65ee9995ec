import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '@/lib/services';

import { redactEvent } from './redactEvent';

/** Starts Sentry, which then also captures unhandled errors. Without a `dsn`, nothing is reported. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };

  init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // The native SDKs record request URLs, radar tiles included. They receive this option, but not `beforeBreadcrumb`.
    maxBreadcrumbs: 0,
    // A native crash bypasses `beforeSend`, and the message of a map SDK's exception can quote coordinates.
    enableNativeCrashHandling: false,
    beforeSend: (event, hint) => redactEvent(event, hint.originalException),
  });
  return { captureError: (error) => void captureException(error) };
}
