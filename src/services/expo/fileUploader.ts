import { File, Paths, UploadType } from 'expo-file-system';

import type { FileUploader } from '~/services/FileUploader';

export const fileUploader: FileUploader = {
  async uploadFile({ url, path, mime, fields, headers, signal, onProgress }) {
    const { status, body } = await new File(Paths.document, path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of reporting the failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress(bytesSent / totalBytes);
      },
    });
    return { status, body };
  },
};
