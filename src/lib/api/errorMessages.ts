import { formatDuration } from '@/lib/formatting';

import { classifyError, type ApiFailure, type FailureCode } from './errors';

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  unauthorized: 'Your session has ended. Sign in again to continue.',
  invalid_code: "That code isn't right, or it has expired. Check it or get a new one.",
  not_reporter: 'Only the spotter who posted this report can change it.',
  self_vote: "You can't confirm or dismiss your own report.",
  display_name_required: 'Choose a display name in Profile first.',
  not_found: 'This incident has been removed.',
  method_not_allowed: 'Update Ambermile to do this.',
  duplicate_incident: 'Already reported nearby',
  display_name_taken: 'That name is taken. Try another.',
  vote_locked: "You've already changed your answer once.",
  incident_inactive: 'This incident is no longer active.',
  payload_too_large: "That's too long to send. Shorten it and try again.",
  invalid_request: "That couldn't be accepted. Check what you entered.",
  location_out_of_range: 'The pin is too far from where you were',
  edit_window_closed: 'Editing closes 10 minutes after posting',
  report_expired: 'Too old to post',
  rate_limited: 'Too many tries.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  data_unavailable: "This information isn't available right now.",
  service_unavailable: 'Ambermile is unavailable right now. Try again in a moment.',
  network_error: "Couldn't connect. Check your signal and try again.",
  timeout: 'That took too long. Check your signal and try again.',
  invalid_response: "Couldn't reach Ambermile on this network. Try again in a moment.",
};

/** Formats a `Retry-After` delay as "Try again in 42 min." */
export function formatRetryAdvice(retryAfterMs = 0): string {
  const minuteCount = Math.ceil(retryAfterMs / 60_000);
  return `Try again in ${minuteCount > 1 ? formatDuration(minuteCount) : 'a minute'}.`;
}

export function describeFailure({ code, retryAfterMs }: Pick<ApiFailure, 'code' | 'retryAfterMs'>): string {
  const message = FAILURE_MESSAGES[code];
  return code === 'rate_limited' ? `${message} ${formatRetryAdvice(retryAfterMs)}` : message;
}

/** Returns the user-facing message for anything that a generated API function throws. */
export function describeError(error: unknown): string {
  return describeFailure(classifyError(error));
}
