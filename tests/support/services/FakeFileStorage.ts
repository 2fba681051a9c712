import type { FileStorage } from '~/services/FileStorage';

/** Holds each file's content as a string. */
export class FakeFileStorage implements FileStorage {
  documentDirectoryUri = 'file:///documents';
  readonly files = new Map<string, string>();
  readonly temporaryFiles = new Map<string, string>();
  private temporaryFileCount = 0;

  createTemporaryFile(content: string) {
    this.temporaryFileCount += 1;
    const uri = `file:///cache/${this.temporaryFileCount}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  readTemporaryFile(uri: string) {
    const content = this.temporaryFiles.get(uri);
    if (content === undefined) throw new Error(`No temporary file at uri=${uri}`);
    return content;
  }

  readFile(path: string) {
    const content = this.files.get(path);
    if (content === undefined) throw new Error(`No file at path=${path}`);
    return content;
  }

  async importFile(temporaryUri: string, path: string) {
    const content = this.readTemporaryFile(temporaryUri);
    this.files.set(path, content);
    this.temporaryFiles.delete(temporaryUri);
    return content.length;
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  getUri(path: string) {
    return `${this.documentDirectoryUri}/${path}`;
  }

  async listDirectory(path: string) {
    const names = this.listPathsUnder(path).map(
      (filePath) => filePath.slice(path.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteDirectory(path: string) {
    this.listPathsUnder(path).forEach((filePath) => this.files.delete(filePath));
  }

  async deleteTemporaryFiles() {
    this.temporaryFiles.clear();
  }

  private listPathsUnder(directoryPath: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
