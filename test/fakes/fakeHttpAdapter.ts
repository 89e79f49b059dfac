import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from "axios";

export interface FakeRequest {
  /** The method and path, such as "POST /teams/join". */
  route: string;
  params: Record<string, unknown>;
  body: ReturnType<typeof JSON.parse>;
  bearerToken?: string;
}

export interface FakeResponse {
  /** Defaults to 200. Null means that no response arrives. */
  status?: number | null;
  data?: unknown;
  headers?: Record<string, string>;
}

export type FakeHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

export const NETWORK_FAILURE: FakeResponse = { status: null };

export function buildErrorResponse(
  status: number,
  code: string,
  headers?: Record<string, string>,
): FakeResponse {
  return { status, data: { error: { code, message: code } }, headers };
}

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

/** Returns an axios transport that answers every request with `handleRequest`. */
export function createFakeHttpAdapter(
  handleRequest: FakeHandler,
): AxiosAdapter {
  return async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      bearerToken: config.headers.Authorization?.toString().replace(
        "Bearer ",
        "",
      ),
    };
    const abortResponse = new Promise<FakeResponse>((resolve) => {
      if (config.signal) config.signal.onabort = () => resolve(NETWORK_FAILURE);
    });
    const {
      status = 200,
      data,
      headers = {},
    } = await Promise.race([handleRequest(request), abortResponse]);
    if (status === null) throw createNetworkError(config);

    const response = {
      status,
      statusText: "",
      data: JSON.stringify(data) ?? "",
      headers,
      config,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(
      `Request failed with status ${status}`,
      undefined,
      config,
      undefined,
      response,
    );
  };
}
