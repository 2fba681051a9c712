import type { FileUploader, UploadRequest } from '~/services/FileUploader';

import type { ApiResult } from './ApiError';
import { parseResponse } from './parseResponse';

// The interval also covers the server's check of a PDF, which follows the last progress event.
const STALL_TIMEOUT_MS = 45_000;

/** Never rejects. An upload may take any time, and times out only when it stops progressing. */
export async function sendUpload<Data>(
  fileUploader: FileUploader,
  request: UploadRequest,
): Promise<ApiResult<Data>> {
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  let reportedPercent = 0;
  let isSettled = false;

  function handleProgress(sentFraction: number): void {
    if (isSettled) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    const percent = Math.floor(sentFraction * 100);
    if (percent !== reportedPercent) request.onProgress(sentFraction);
    reportedPercent = percent;
  }

  if (request.signal.aborted) abortUpload();
  request.signal.addEventListener('abort', abortUpload);
  try {
    const { status, body } = await fileUploader.uploadFile({
      ...request,
      signal: controller.signal,
      onProgress: handleProgress,
    });
    return parseResponse(status, body);
  } catch {
    const code = controller.signal.aborted ? 'timeout' : 'network_error';
    return { error: { code, status: null } };
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    request.signal.removeEventListener('abort', abortUpload);
  }
}
