import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkOpener } from '~/services/LinkOpener';

export const linkOpener: LinkOpener = {
  async openDialler(phoneNumber) {
    await openURL(`tel:${phoneNumber}`);
  },

  async openDirections({ lat, lng, name }) {
    // Parentheses delimit the label of a geo: URI, and encodeURIComponent does not escape them.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    await openURL(
      Platform.OS === 'android'
        ? `geo:${lat},${lng}?q=${lat},${lng}(${label})`
        : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`,
    );
  },

  openAppSettings: () => openSettings(),
};
