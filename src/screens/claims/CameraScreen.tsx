import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/Button';
import { CameraLayout } from '~/components/camera/CameraLayout';
import { CameraUnavailable } from '~/components/camera/CameraUnavailable';
import { PhotoReview } from '~/components/camera/PhotoReview';
import { Viewfinder } from '~/components/camera/Viewfinder';
import { showErrorToast } from '~/components/showErrorToast';
import { useCameraPermission } from '~/hooks/claims/useCameraPermission';
import { useOutbox } from '~/hooks/claims/useOutbox';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';
import type { RootStackScreenProps } from '~/navigation/types';

export function CameraScreen({ navigation, route }: RootStackScreenProps<'Camera'>): ReactNode {
  const { claimId, kind } = route.params;
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const outbox = useOutbox();
  const { permission, requestPermission } = useCameraPermission();
  const isScreenVisible = useIsScreenVisible();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isAttaching, setIsAttaching] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const title = t(`documents.kind.${kind}`);

  async function attachPhoto(uri: string) {
    setIsAttaching(true);
    try {
      await outbox.attachImage(claimId, kind, uri);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showErrorToast(error, t);
      setIsAttaching(false);
    }
  }

  if (photoUri) {
    return (
      <PhotoReview
        title={title}
        photoUri={photoUri}
        isAttaching={isAttaching}
        onRetake={() => setPhotoUri(null)}
        onAccept={() => attachPhoto(photoUri)}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <CameraUnavailable title={title} cause="failed">
        <Button label={t('common.tryAgain')} onPress={() => setHasCameraFailed(false)} />
      </CameraUnavailable>
    );
  }

  // A mounted preview keeps the camera and the torch on, also under another screen or the lock.
  if (permission === 'undetermined' || (permission === 'granted' && !isScreenVisible)) {
    return <CameraLayout title={title} hint={t('claimForm.camera.hint')} />;
  }

  switch (permission) {
    case 'denied':
      return (
        <CameraUnavailable title={title} cause="denied">
          <Button label={t('claimForm.camera.allow')} onPress={requestPermission} />
        </CameraUnavailable>
      );
    case 'blocked':
      return (
        <CameraUnavailable title={title} cause="denied">
          <Button label={t('common.openSettings')} onPress={() => linkOpener.openAppSettings()} />
        </CameraUnavailable>
      );
    case 'granted':
      return (
        <Viewfinder
          title={title}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onCapture={setPhotoUri}
          onError={() => setHasCameraFailed(true)}
        />
      );
  }
}
