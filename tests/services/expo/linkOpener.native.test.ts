import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { linkOpener } from '~/services/expo/linkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test("directions open the platform's maps URL", async () => {
  await linkOpener.openDirections({ lat: 2.993, lng: 101.788, name: 'Tan & Lee (Kajang)' });

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=2.993,101.788&dirflg=d',
      android: 'geo:2.993,101.788?q=2.993,101.788(Tan%20%26%20Lee%20Kajang)',
    }),
  );
});

test('the dialler opens a tel: URL', async () => {
  await linkOpener.openDialler('+60387361234');

  expect(openURL).toHaveBeenLastCalledWith('tel:+60387361234');
});
