import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '~/components/Button';
import { ButtonRow } from '~/components/ButtonRow';

import { CameraLayout } from './CameraLayout';

interface PhotoReviewProps {
  title: string;
  photoUri: string;
  isAttaching: boolean;
  onRetake: () => void;
  onAccept: () => void;
}

export function PhotoReview({
  title,
  photoUri,
  isAttaching,
  onRetake,
  onAccept,
}: PhotoReviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraLayout
      title={title}
      hint={t('claimForm.camera.reviewHint')}
      controls={
        <ButtonRow>
          <Button
            label={t('claimForm.camera.retake')}
            variant="tonal"
            isDisabled={isAttaching}
            onPress={onRetake}
          />
          <Button
            label={t('claimForm.camera.usePhoto')}
            isLoading={isAttaching}
            onPress={onAccept}
          />
        </ButtonRow>
      }
    >
      <Image
        source={{ uri: photoUri }}
        accessible
        accessibilityLabel={t('claimForm.camera.photo')}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}
