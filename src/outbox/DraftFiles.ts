import type { FileStorage } from '~/services/FileStorage';

import { type DeviceDocument, documentKindSchema } from './draft';

export const PDF_MIME = 'application/pdf';

const JPEG_FILE_TYPE = { mime: 'image/jpeg', extension: 'jpg' };
const FILE_TYPES = [
  JPEG_FILE_TYPE,
  { mime: 'image/webp', extension: 'webp' },
  { mime: PDF_MIME, extension: 'pdf' },
];

export type NewDocument = Pick<DeviceDocument, 'id' | 'kind' | 'mime' | 'fileName'>;

/** One user's attachments, stored as `drafts/<userId>/<claimId>/<documentId>.<kind>.<extension>`. */
export class DraftFiles {
  private readonly rootPath: string;

  constructor(
    private readonly fileStorage: FileStorage,
    userId: string,
  ) {
    this.rootPath = `drafts/${userId}`;
  }

  async importDocument(
    claimId: string,
    temporaryUri: string,
    document: NewDocument,
  ): Promise<DeviceDocument> {
    const { extension } = FILE_TYPES.find(({ mime }) => mime === document.mime) ?? JPEG_FILE_TYPE;
    const path = `${this.rootPath}/${claimId}/${document.id}.${document.kind}.${extension}`;
    const bytes = await this.fileStorage.importFile(temporaryUri, path);
    return { ...document, source: 'device', path, bytes };
  }

  /** Rebuilds the documents of an unreadable record from their file names. Sizes are unknown. */
  async recoverDocuments(claimId: string): Promise<DeviceDocument[]> {
    const directoryPath = `${this.rootPath}/${claimId}`;
    const names = await this.fileStorage.listDirectory(directoryPath);
    return names.map((name) => {
      const [id = name, kind, extension] = name.split('.');
      const { mime } = FILE_TYPES.find((type) => type.extension === extension) ?? JPEG_FILE_TYPE;
      return {
        source: 'device',
        id,
        kind: documentKindSchema.catch('receipt').parse(kind),
        mime,
        bytes: 0,
        fileName: null,
        path: `${directoryPath}/${name}`,
      };
    });
  }

  hasDocument(document: DeviceDocument): Promise<boolean> {
    return this.fileStorage.hasFile(document.path);
  }

  /** Never rejects: a file that remains is deleted with its claim's directory. */
  async deleteDocument(document: DeviceDocument): Promise<void> {
    await this.fileStorage.deleteFile(document.path).catch(() => undefined);
  }

  /** Never rejects: a directory that remains is deleted as an orphan at the next launch. */
  async deleteClaimDirectory(claimId: string): Promise<void> {
    await this.fileStorage.deleteDirectory(`${this.rootPath}/${claimId}`).catch(() => undefined);
  }

  async deleteOrphanDirectories(storedClaimIds: string[]): Promise<void> {
    for (const claimId of await this.fileStorage.listDirectory(this.rootPath)) {
      if (!storedClaimIds.includes(claimId)) await this.deleteClaimDirectory(claimId);
    }
  }
}
