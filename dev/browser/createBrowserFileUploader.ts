import type { FileStorage } from '~/services/FileStorage';
import type { FileUploader } from '~/services/FileUploader';

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export function createBrowserFileUploader(fileStorage: FileStorage): FileUploader {
  return {
    async uploadFile({ url, path, fields, headers, signal, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', await (await fetch(fileStorage.getUri(path), { signal })).blob());

      return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error(`Upload of path=${path} failed`));
        request.onabort = () => reject(new Error(`Upload of path=${path} was aborted`));
        signal.addEventListener('abort', () => request.abort());
        request.send(body);
      });
    },
  };
}
