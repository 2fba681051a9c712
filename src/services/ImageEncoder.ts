export interface ImageEncoder {
  /**
   * Re-encodes an image for upload and resolves to the URI of a temporary JPEG file.
   * Rejects when the image cannot be decoded.
   */
  encodeJpeg(sourceUri: string): Promise<string>;
}
