import { parseResponse } from '~/store/api/parseResponse';

test.each([
  [200, '<html>Sign in to Wi-Fi</html>', 'network_error'],
  [200, '', 'network_error'],
  [401, '<html>Proxy login</html>', 'network_error'],
  [404, '{"detail":"Not Found"}', 'network_error'],
  [511, '', 'network_error'],
  [408, '', 'timeout'],
  [429, '', 'rate_limited'],
  [502, '<html>Bad Gateway</html>', 'server_error'],
  [503, '{"code":"service_unavailable","message":""}', 'server_error'],
  [422, '{"code":"over_balance","message":""}', 'over_balance'],
])('status %i with body %j is %s', (status, text, expectedCode) => {
  expect(parseResponse(status, text).error?.code).toBe(expectedCode);
});
