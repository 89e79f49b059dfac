import { type AxiosInstance, isAxiosError } from "axios";

import { refreshAccessToken } from "./auth";
import { ApiError, hasErrorStatus } from "./errors";
import {
  buildBearerHeader,
  createHttpClient,
  type HttpOptions,
} from "./httpClient";

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface AuthenticatedClientOptions extends HttpOptions {
  /** Resolves to null once the session has expired. */
  readTokens(): Promise<Tokens | null>;
  /** Called when the refresh token is missing or refused, never on a network failure. */
  onSessionExpired(): void | Promise<void>;
}

/** Sends one account's bearer token, and answers a 401 with one shared refresh and one retry. */
export class AuthenticatedClient {
  readonly http: AxiosInstance;
  private readonly unauthenticatedHttp: AxiosInstance;
  private readonly options: AuthenticatedClientOptions;
  private tokens: Tokens | null = null;
  private activeRefresh: Promise<Tokens> | null = null;

  constructor(options: AuthenticatedClientOptions) {
    this.options = options;
    this.unauthenticatedHttp = createHttpClient(options);
    this.http = createHttpClient(options, (error) =>
      this.retryUnauthorizedRequest(error),
    );
    this.http.interceptors.request.use(async (request) => {
      const { accessToken } = await this.getTokens();
      request.headers.set(buildBearerHeader(accessToken));
      return request;
    });
  }

  /** Returns null before the first request. */
  getAccessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  private async getTokens(): Promise<Tokens> {
    this.tokens ??= await this.options.readTokens();
    if (this.tokens) return this.tokens;
    await this.options.onSessionExpired();
    throw new ApiError({
      status: 401,
      code: "session_expired",
      message: "No tokens are stored for this account",
    });
  }

  private async retryUnauthorizedRequest(error: unknown): Promise<unknown> {
    if (!isAxiosError(error) || error.response?.status !== 401) throw error;
    const request = error.response.config;

    let tokens = await this.getTokens();
    // A slow request can be refused after another one has already refreshed its token.
    if (
      request.headers.Authorization ===
      buildBearerHeader(tokens.accessToken).Authorization
    ) {
      this.activeRefresh ??= this.refreshTokens(tokens.refreshToken);
      tokens = await this.activeRefresh;
    }
    request.headers.set(buildBearerHeader(tokens.accessToken));
    return this.unauthenticatedHttp.request(request);
  }

  private async refreshTokens(refreshToken: string): Promise<Tokens> {
    try {
      const accessToken = await refreshAccessToken(
        this.unauthenticatedHttp,
        refreshToken,
      );
      this.tokens = { accessToken, refreshToken };
      return this.tokens;
    } catch (error) {
      if (hasErrorStatus(error, 401)) {
        this.tokens = null;
        await this.options.onSessionExpired();
      }
      throw error;
    } finally {
      this.activeRefresh = null;
    }
  }
}
