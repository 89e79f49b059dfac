import { AxiosError } from "axios";

import type { ErrorResponse } from "./types";

interface ApiErrorDetails {
  status: number | null;
  code: string;
  message: string;
  fields?: Record<string, string> | null;
  retryAfterSeconds?: number | null;
}

/** A failed request. Without a response, `status` is null and `code` is "timeout" or "network_error". */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | null;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

/** Returns whether `error` is an `ApiError` with one of `statuses`. */
export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    statuses.includes(error.status)
  );
}

/** Converts `error`, whose response body may be a proxy's HTML instead of the API's JSON. */
export function toApiError(
  error: AxiosError<Partial<ErrorResponse> | null>,
): ApiError {
  const { response, message } = error;
  if (!response) {
    const code =
      error.code === AxiosError.ETIMEDOUT ? "timeout" : "network_error";
    return new ApiError({ status: null, code, message });
  }
  const retryAfterSeconds = Number.parseInt(
    String(response.headers["retry-after"]),
    10,
  );
  return new ApiError({
    code: "http_error",
    message,
    ...response.data?.error,
    status: response.status,
    retryAfterSeconds: Number.isNaN(retryAfterSeconds)
      ? null
      : retryAfterSeconds,
  });
}
