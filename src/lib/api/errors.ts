import { AxiosError, isAxiosError } from 'axios';
import * as z from 'zod';

import { zApiError, zErrorCode } from './generated/zod.gen';

/** The server's error codes, and the failures that happen before a valid answer arrives. */
export const failureCodeSchema = z.enum([...zErrorCode.options, 'network_error', 'timeout', 'invalid_response']);

export type FailureCode = z.infer<typeof failureCodeSchema>;

export interface ApiFailure {
  code: FailureCode;
  /** True for timeouts, network errors and 5xx statuses, after which the same request may succeed. */
  isTransient: boolean;
  /** The `Retry-After` header. */
  retryAfterMs?: number;
  /** The incident that a refused report duplicates. */
  existingId?: string;
}

/** Classifies anything that a generated API function throws. */
export function classifyError(error: unknown): ApiFailure {
  if (!isAxiosError(error)) {
    return { code: 'invalid_response', isTransient: false };
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return { code: isTimeout ? 'timeout' : 'network_error', isTransient: true };
  }

  const { status, headers, data } = error.response;
  const body = zApiError.safeParse(data).data;
  const retryAfterS = Number(headers['retry-after']);
  return {
    code: body?.code ?? inferCodeFromStatus(status),
    isTransient: status >= 500,
    retryAfterMs: retryAfterS > 0 ? retryAfterS * 1000 : undefined,
    existingId: body?.existingId,
  };
}

/** A proxy in front of the server answers with its own error pages, which have no `code`. */
function inferCodeFromStatus(status: number): FailureCode {
  if (status === 429) {
    return 'rate_limited';
  }
  return status >= 500 ? 'service_unavailable' : 'invalid_response';
}
