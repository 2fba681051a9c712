import type { ComponentType, Ref } from 'react';

import type { PermissionRequester } from './types';

export interface CameraHandle {
  /** Resolves to the URI of a full-size temporary file. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera extends PermissionRequester {
  /** The rear camera's live preview. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
