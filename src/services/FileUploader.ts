export interface UploadRequest {
  url: string;
  /** The `FileStorage` path of the file, which is sent as the multipart field `file`. */
  path: string;
  mime: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `sentFraction` runs from 0 to 1. */
  onProgress: (sentFraction: number) => void;
}

interface UploadResponse {
  status: number;
  body: string;
}

export interface FileUploader {
  /** Resolves for any HTTP status. Rejects on a network error, an unreadable file or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}
