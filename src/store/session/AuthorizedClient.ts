import type { ApiResult } from '~/store/api/ApiError';

import { refreshSession, type Tokens } from './authRequests';

const EXPIRY_MARGIN_MS = 30_000;
const CLOSED_RESULT: ApiResult<never> = { error: { code: 'invalid_token', status: null } };

interface AuthorizedClientOptions {
  apiUrl: string;
  onTokensChange: (tokens: Tokens) => Promise<void>;
  /** Called when the server refuses the refresh token. */
  onSessionExpired: () => void;
}

/** Holds the tokens of one sign-in session. Once closed, it sends nothing and discards responses. */
export class AuthorizedClient {
  isClosed = false;
  private pendingRefresh: Promise<ApiResult<string>> | null = null;

  constructor(
    public tokens: Tokens,
    private readonly options: AuthorizedClientOptions,
  ) {}

  close(): void {
    this.isClosed = true;
  }

  /** Runs `request`, and once more with a new access token if the server refuses the first. */
  async runRequest<Data>(
    request: (accessToken: string) => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    const sendWithToken = async (token: ApiResult<string>): Promise<ApiResult<Data>> => {
      if (token.error) return token;
      const result = await request(token.data);
      return this.isClosed ? CLOSED_RESULT : result;
    };

    const token = await this.getAccessToken();
    const result = await sendWithToken(token);
    if (result.error?.status !== 401) return result;
    return sendWithToken(await this.getAccessToken(token.data));
  }

  /** Refreshes first when the access token has expired or equals `refusedToken`. */
  async getAccessToken(refusedToken?: string): Promise<ApiResult<string>> {
    if (this.isClosed) return CLOSED_RESULT;

    const { accessToken, expiresAt } = this.tokens;
    if (accessToken !== refusedToken && Date.now() < expiresAt - EXPIRY_MARGIN_MS) {
      return { data: accessToken };
    }
    // Refresh tokens rotate, so concurrent callers share one request.
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async refreshTokens(): Promise<ApiResult<string>> {
    const result = await refreshSession(this.options.apiUrl, this.tokens.refreshToken);
    if (this.isClosed) return CLOSED_RESULT;
    if (result.error?.status === 401 || result.error?.status === 403) {
      this.options.onSessionExpired();
      return CLOSED_RESULT;
    }
    if (result.error) return result;

    this.tokens = result.data;
    await this.options.onTokensChange(result.data);
    return this.isClosed ? CLOSED_RESULT : { data: result.data.accessToken };
  }
}
