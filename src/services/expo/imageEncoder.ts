import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '~/services/ImageEncoder';

const MAX_LONG_EDGE_PIXELS = 2000;
const JPEG_QUALITY = 0.7;

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // A picker's reported size can ignore the EXIF orientation; the decoded image's never does.
      original = await context.renderAsync();
      const longEdge = original.width >= original.height ? 'width' : 'height';
      if (original[longEdge] > MAX_LONG_EDGE_PIXELS) {
        resized = await context.resize({ [longEdge]: MAX_LONG_EDGE_PIXELS }).renderAsync();
      }
      const image = resized ?? original;
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return uri;
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
