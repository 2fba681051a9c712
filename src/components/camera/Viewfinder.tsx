import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { showToast } from '~/components/toast';
import { useServices } from '~/hooks/useServices';
import type { CameraHandle } from '~/services/Camera';
import { colors, createCircleStyle, disabledStyle, pressedStyle, radii, spacing } from '~/theme';

import { CameraLayout, SHUTTER_SIZE } from './CameraLayout';

interface ViewfinderProps {
  title: string;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onCapture: (photoUri: string) => void;
  onError: () => void;
}

export function Viewfinder({
  title,
  isTorchOn,
  onTorchChange,
  onCapture,
  onError,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const isShutterDisabled = !isReady || isCapturing;

  async function takePhoto() {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    try {
      onCapture(await cameraRef.current.takePhoto());
    } catch {
      showToast('error', t('claimForm.camera.captureFailed'));
    }
    setIsCapturing(false);
  }

  return (
    <CameraLayout
      title={title}
      hint={t('claimForm.camera.hint')}
      headerControl={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color={isTorchOn ? 'highlight' : 'onBrand'}
          label={t(isTorchOn ? 'claimForm.camera.torchOff' : 'claimForm.camera.torchOn')}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      }
      controls={
        <Pressable
          role="button"
          aria-label={t('claimForm.camera.takePhoto')}
          disabled={isShutterDisabled}
          onPress={takePhoto}
          style={({ pressed }) => [
            styles.shutter,
            isShutterDisabled && disabledStyle,
            pressed && pressedStyle,
          ]}
        >
          <View style={styles.shutterDisc} />
        </Pressable>
      }
    >
      <Preview
        ref={cameraRef}
        isTorchOn={isReady && isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onError}
      />
      <View style={styles.frame} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    margin: spacing.xl,
    borderWidth: 2,
    borderColor: colors.onBrand,
    borderRadius: radii.card,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  shutter: {
    ...createCircleStyle(SHUTTER_SIZE, colors.mediaBackground),
    alignSelf: 'center',
    borderWidth: 3,
    borderColor: colors.onBrand,
  },
  shutterDisc: createCircleStyle(SHUTTER_SIZE - spacing.lg, colors.onBrand),
});
