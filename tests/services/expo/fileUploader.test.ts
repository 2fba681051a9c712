import { File, UploadType } from 'expo-file-system';

import { fileUploader } from '~/services/expo/fileUploader';

const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
  options.onProgress({ bytesSent: 0, totalBytes: -1 });
  options.onProgress({ bytesSent: 50, totalBytes: 200 });
  return { status: 201, body: '{}', headers: {} };
});

function buildRequest() {
  return {
    url: 'http://127.0.0.1:9/claims/1/documents',
    path: 'drafts/receipt.jpg',
    mime: 'image/jpeg',
    fields: { id: 'document-1', kind: 'receipt' },
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

test('the file is sent as multipart with its fields and headers', async () => {
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(upload).toHaveBeenLastCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: request.fields,
      headers: request.headers,
    }),
  );
});

test('progress is reported as a fraction once the total is known', async () => {
  const request = buildRequest();

  await fileUploader.uploadFile(request);

  expect(request.onProgress.mock.calls).toEqual([[0.25]]);
});
