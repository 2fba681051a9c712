/**
 * Durable files. Every `path` is relative to the app's document directory, whose absolute
 * location changes when iOS updates or restores the app.
 */
export interface FileStorage {
  /** Moves a temporary file to `path`, creating its directories. Resolves to its size in bytes. */
  importFile(temporaryUri: string, path: string): Promise<number>;
  hasFile(path: string): Promise<boolean>;
  /** The URI that displays the file during this run. Never store it. */
  getUri(path: string): string;
  /** The names of the entries in a directory; empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes a directory with its contents. Does nothing when it does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copies that the camera, the pickers and the encoder leave in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
