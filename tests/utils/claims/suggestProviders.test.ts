import { suggestProviders } from '~/utils/claims/suggestProviders';

import { buildClaim } from '../../../dev/cannedApi/fixtures';

describe('suggestProviders', () => {
  const recentClaims = [
    buildClaim({
      providerName: 'Klinik Seri Mawar',
      providerAddress: 'New address',
      category: 'dental',
    }),
    buildClaim({ providerName: 'Farmasi Cahaya' }),
    buildClaim({ providerName: 'KLINIK  SERI MAWAR', providerAddress: 'Old address' }),
  ];

  test.each([
    ['', '', ['Klinik Seri Mawar', 'Farmasi Cahaya']],
    ['mawar kli', '', ['Klinik Seri Mawar']],
    ['hospital', '', []],
    ['Farmasi Cahaya', '', ['Farmasi Cahaya']],
    ['Farmasi Cahaya', '3 Jalan Besar', []],
  ])(
    'matches the name "%s" with the address "%s"',
    (providerName, providerAddress, expectedNames) => {
      const suggestions = suggestProviders(recentClaims, { providerName, providerAddress });

      expect(suggestions.map((suggestion) => suggestion.providerName)).toEqual(expectedNames);
    },
  );

  test('takes the address and category from the newest claim', () => {
    expect(
      suggestProviders(recentClaims, { providerName: 'seri', providerAddress: '' }),
    ).toMatchObject([{ providerAddress: 'New address', category: 'dental' }]);
  });
});
