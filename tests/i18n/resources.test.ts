import { en } from '~/i18n/en';
import { ms } from '~/i18n/ms';

import openApi from '../../server/openapi.json';

/** Replaces each string in `resource` with the sorted names of its placeholders. */
function extractPlaceholders(resource: object | string): object {
  if (typeof resource === 'string') return [...new Set(resource.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('has the same keys and placeholders in Malay as in English', () => {
  expect(extractPlaceholders(ms)).toEqual(extractPlaceholders(en));
});

test('has a message for every error code of the API', () => {
  expect(Object.keys(en.errors)).toEqual(
    expect.arrayContaining(openApi.components.schemas.ErrorCode.enum),
  );
});
