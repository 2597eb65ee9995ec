import type { ErrorEvent, Exception } from '@sentry/react-native';
import { isAxiosError, type AxiosError } from 'axios';
import * as z from 'zod';

import { classifyError } from '@/lib/api/errors';

const REDACTED_MESSAGE = '[redacted]';

/** Describes `error` as "POST /incidents/{id}/vote failed: 500 internal_error". */
function describeFailedRequest(error: AxiosError): string {
  const { method = '', url = '' } = error.config ?? {};
  const [, , , ...pathSegments] = url.split('?')[0].split('/');
  const route = pathSegments.map((segment) => (/^[a-z]+$/i.test(segment) ? segment : '{id}')).join('/');
  const cause = [error.response?.status, classifyError(error).code].filter(Boolean).join(' ');
  return `${method.toUpperCase()} /${route} failed: ${cause}`;
}

/** Returns a description of `error` that holds no values, if its type allows one. */
function describeWithoutValues(error: unknown): string | undefined {
  if (isAxiosError(error)) return describeFailedRequest(error);
  if (error instanceof z.ZodError) {
    const [{ code, path }] = error.issues;
    return `validation failed: ${code} at /${path.filter((key) => typeof key === 'string').join('/')}`;
  }
  return undefined;
}

function redactException({ type, mechanism, stacktrace }: Exception, message: string): Exception {
  // The stack parser turns a URL in a multi-line message into a frame, which has no line number.
  const frames = stacktrace?.frames?.filter(({ lineno }) => lineno !== undefined);
  return { type, mechanism, value: message, stacktrace: frames && { frames } };
}

/**
 * Copies the fields of `event` that cannot hold user data. Error messages are not among them: a message can quote any
 * value, and no pattern recognises search text.
 */
export function redactEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { app, device, os } = event.contexts ?? {};
  const description = describeWithoutValues(error);
  const exceptions = event.exception?.values ?? [];
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { app, device, os },
    exception: { values: exceptions.map((exception) => redactException(exception, description ?? REDACTED_MESSAGE)) },
    // Sentry groups by stack trace, which is the same for every failed request.
    fingerprint: description === undefined ? undefined : [description],
  };
}
