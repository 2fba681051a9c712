import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

import { API_URL } from './createFakeServices';
import { buildAllocation, buildProfile } from '../../dev/cannedApi/fixtures';
import { buildErrorResponse, type CannedData, createHandlers } from '../../dev/cannedApi/handlers';

export * from '../../dev/cannedApi/fixtures';
export { buildErrorResponse, buildTokenResponse } from '../../dev/cannedApi/handlers';

export interface RecordedRequest {
  params: Record<string, unknown>;
  query: Record<string, string>;
  /** The parsed JSON or form fields. */
  body: unknown;
  authorization: string | null;
}

type Resolver = (request: RecordedRequest) => unknown;

function buildDefaultData(): CannedData {
  return {
    profile: buildProfile(),
    allocations: [buildAllocation()],
    claims: [],
    notifications: [],
  };
}

/** Reset before each test. Assign to a property to change what the API returns next. */
export const cannedData = buildDefaultData();

/** While `isReachable` is false, every request fails with a network error and is not recorded. */
export const network = { isReachable: true };

const server = setupServer(
  http.all('*', () => (network.isReachable ? undefined : HttpResponse.error())),
  ...createHandlers(API_URL, cannedData),
);

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => {
  server.resetHandlers();
  network.isReachable = true;
  Object.assign(cannedData, buildDefaultData());
});
afterAll(() => server.close());

async function readBody(request: Request) {
  const contentType = request.headers.get('Content-Type');
  if (contentType === null) return undefined;
  if (contentType === 'application/json') return request.json();
  return Object.fromEntries(await request.formData());
}

/**
 * Overrides a route for the current test, and returns the live list of its requests.
 * `response` is a JSON body, a `Response`, or a function that returns either. When it is, or
 * returns, `undefined`, the canned handler answers.
 */
export function mockApi(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  response?: Resolver | object,
) {
  const requests: RecordedRequest[] = [];
  server.use(
    http[method](API_URL + path, async ({ request, params }) => {
      if (!network.isReachable) return HttpResponse.error();
      const recordedRequest = {
        params: { ...params },
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: await readBody(request.clone()),
        authorization: request.headers.get('Authorization'),
      };
      requests.push(recordedRequest);
      const result = typeof response === 'function' ? await response(recordedRequest) : response;
      if (result === undefined) return undefined;
      return result instanceof Response ? result.clone() : HttpResponse.json(result);
    }),
  );
  return requests;
}

/** Refuses the next profile request and the token refresh that follows it. */
export function mockExpiredSession() {
  mockApi('get', '/me', buildErrorResponse(401, 'invalid_token'));
  mockApi('post', '/auth/refresh', buildErrorResponse(401, 'invalid_token'));
}
