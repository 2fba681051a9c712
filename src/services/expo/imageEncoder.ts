import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { EncodedImage, ImageEncoder } from '~/services/ImageEncoder';

const MAX_LONG_EDGE_PIXELS = 2000;
const COMPRESSION_QUALITY = 0.7;
const ALPHA_FORMAT_PATTERN = /\.(gif|png|webp)$/i;
const WEBP_HEADER_BASE64_LENGTH = 28;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

/** An encoder sets this flag of the extended (VP8X) header only if a pixel is not opaque. */
function hasAlphaFlag(webpBase64: string): boolean {
  const header = atob(webpBase64.slice(0, WEBP_HEADER_BASE64_LENGTH));
  const flags = header.includes('WEBPVP8X') ? header.charCodeAt(WEBP_FLAGS_OFFSET) : 0;
  return (flags & WEBP_ALPHA_FLAG) !== 0;
}

async function saveImage(image: ImageRef, mayHaveAlpha: boolean): Promise<EncodedImage> {
  const compress = COMPRESSION_QUALITY;
  // Android's JPEG encoder makes transparent pixels black, which hides a receipt's text, and the
  // manipulator can neither fill a background nor read a pixel.
  if (mayHaveAlpha) {
    const webp = await image.saveAsync({ format: SaveFormat.WEBP, compress, base64: true });
    if (webp.base64 && hasAlphaFlag(webp.base64)) return { uri: webp.uri, mime: 'image/webp' };
  }
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  return { uri: jpeg.uri, mime: 'image/jpeg' };
}

export const imageEncoder: ImageEncoder = {
  async encodeImage(sourceUri) {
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
      return await saveImage(resized ?? original, ALPHA_FORMAT_PATTERN.test(sourceUri));
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
