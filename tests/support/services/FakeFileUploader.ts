import type { FileUploader, UploadRequest } from '~/services/FileUploader';

import type { FakeFileStorage } from './FakeFileStorage';

/** Sends a real multipart request through `fetch`, so that the canned API receives it. */
export class FakeFileUploader implements FileUploader {
  constructor(private readonly fileStorage: FakeFileStorage) {}

  async uploadFile({ url, path, mime, fields, headers, signal, onProgress }: UploadRequest) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([this.fileStorage.readFile(path)], { type: mime }));
    onProgress(0.5);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  }
}
