import { CameraView, Camera as CameraPermissions } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '~/services/Camera';

import { createPermissionRequester } from './createPermissionRequester';

function CameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await viewRef.current?.takePictureAsync();
      if (!photo) throw new Error('takePictureAsync returned no photo');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  ...createPermissionRequester(
    CameraPermissions.getCameraPermissionsAsync,
    CameraPermissions.requestCameraPermissionsAsync,
  ),
  Preview: CameraPreview,
};
