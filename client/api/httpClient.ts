import {
  type AxiosAdapter,
  type AxiosInstance,
  create,
  isAxiosError,
} from "axios";

import { toApiError } from "./errors";
import type { ErrorResponse } from "./types";

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
}

/** Creates a client whose failed requests reject with `ApiError`, unless `recoverFromError` resolves. */
export function createHttpClient(
  { apiUrl, httpAdapter }: HttpOptions,
  recoverFromError?: (error: unknown) => Promise<unknown>,
): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, recoverFromError);
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError<ErrorResponse>(error) ? toApiError(error) : error;
  });
  return client;
}

export function buildBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}
