import { Image } from 'expo-image';

import type { ImageCache } from '~/services/ImageCache';

export const imageCache: ImageCache = {
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
