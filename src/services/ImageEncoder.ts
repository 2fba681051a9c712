export interface EncodedImage {
  /** Names a temporary file. */
  uri: string;
  /** An image with transparent pixels is WebP, which the server converts to a JPEG on white. */
  mime: 'image/jpeg' | 'image/webp';
}

export interface ImageEncoder {
  /** Re-encodes an image for upload. Rejects when the image cannot be decoded. */
  encodeImage(sourceUri: string): Promise<EncodedImage>;
}
