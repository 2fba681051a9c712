export interface ImageCache {
  /** Removes every downloaded image from memory and from disk. */
  clear(): Promise<void>;
}
