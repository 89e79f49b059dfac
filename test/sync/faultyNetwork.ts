import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

import { createNetworkError } from "@test/fakes/fakeHttpAdapter";

export const NETWORK_FAULTS = [
  "dropRequest",
  "dropResponse",
  "timeOutResponse",
  "duplicateRequest",
  "delayRequest",
  "invalidateToken",
] as const;

export interface RequestScript {
  fault?: (typeof NETWORK_FAULTS)[number];
  /** Runs after the server has answered and before the device sees the response. */
  beforeResponse?: () => Promise<unknown>;
}

const sendOverHttp = getAdapter("http");

/** One device's connection to the real server. Each request consumes the first of `scripts`. */
export class FaultyNetwork {
  scripts: RequestScript[] = [];
  /** Sees every response of the server, including those that the device never receives. */
  onServerResponse: (response: AxiosResponse<string>) => void = () => undefined;
  private delayedRequests: InternalAxiosRequestConfig[] = [];

  readonly httpAdapter: AxiosAdapter = async (request) => {
    const { fault, beforeResponse } = this.scripts.shift() ?? {};
    if (fault === "delayRequest")
      this.delayedRequests.push({ ...request, signal: undefined });
    if (fault === "delayRequest" || fault === "dropRequest")
      throw createNetworkError(request);
    if (fault === "invalidateToken")
      request.headers.setAuthorization("Bearer invalid");
    if (fault === "duplicateRequest") await this.sendRequest(request);

    const response = await this.sendRequest(request);
    await beforeResponse?.();
    if (fault === "dropResponse") throw createNetworkError(request);
    if (fault === "timeOutResponse")
      throw new AxiosError("Timeout", AxiosError.ETIMEDOUT, request);
    return response;
  };

  /** Delivers the requests that the device has long given up on. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0))
      await this.sendRequest(request);
  }

  private async sendRequest(
    request: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const response = await sendOverHttp({
      ...request,
      proxy: false,
      maxRedirects: 0,
    });
    this.onServerResponse(response);
    return response;
  }
}
