export interface TestAccount {
  userId: string;
  name: string;
  email: string;
  memberNo: string;
  password: string;
  accessToken: string;
}

/** Arranges and inspects server state without the user interface. */
export class TestApi {
  constructor(private readonly serverUrl: string) {}

  /** By default, a member with RM1,000 for this year and for last year. */
  createAccount(options = {}): Promise<TestAccount> {
    return this.sendRequest(null, 'POST', '/dev/accounts', options);
  }

  createAdministrator(options = {}) {
    return this.createAccount({ isAdministrator: true, isMember: false, ...options });
  }

  /** Creates a claim with one receipt and takes it to `options.status`. */
  createClaim(owner: TestAccount, options = {}) {
    const body = { userId: owner.userId, status: 'submitted', ...options };
    return this.sendRequest(null, 'POST', '/dev/claims', body);
  }

  /** Fills an empty centre directory with the sample centres. */
  createSampleCentres() {
    return this.sendRequest(null, 'POST', '/dev/centres');
  }

  async sendRequest(account: TestAccount | null, method: string, path: string, body?: object) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        // The server may close an idle connection just as the next request reuses it.
        Connection: 'close',
        'Content-Type': 'application/json',
        ...(account && { Authorization: `Bearer ${account.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }
}
