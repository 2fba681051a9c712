import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentTile } from '~/components/documents/DocumentTile';
import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import { Icon, type IconName } from '~/components/Icon';
import { Text } from '~/components/Text';
import type { UploadProgress } from '~/outbox/sendRecord';
import { colors, spacing } from '~/theme';

interface AttachmentTileProps {
  document: ViewableDocument;
  upload: UploadProgress | undefined;
  /** The server refused this file, and accepts the claim only without it. */
  isRefused: boolean;
  onOpen: () => void;
  onRetry: () => void;
  onRemove: (() => void) | undefined;
}

function ErrorStrip({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={[styles.strip, styles.errorStrip]}>
      <Icon name={icon} size={12} color="onBrand" />
      <Text
        variant="captionStrong"
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.errorLabel}
      >
        {label}
      </Text>
    </View>
  );
}

function ProgressStrip({ percentage }: { percentage: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.strip}>
      <View style={[styles.progressFill, { width: `${percentage}%` }]} />
      <Text variant="captionStrong" color="onBrand">
        {t('claimForm.documents.uploadPercentage', { percentage })}
      </Text>
    </View>
  );
}

export function AttachmentTile({
  upload,
  isRefused,
  onOpen,
  onRetry,
  ...tileProps
}: AttachmentTileProps): ReactNode {
  const { t } = useTranslation();

  if (isRefused) {
    return (
      <DocumentTile
        {...tileProps}
        accessibilityLabel={t('claimForm.documents.openRefused')}
        footer={<ErrorStrip icon="alert-circle" label={t('claimForm.documents.refused')} />}
        onPress={onOpen}
      />
    );
  }
  if (!upload) return <DocumentTile {...tileProps} onPress={onOpen} />;
  if (upload.status === 'failed') {
    return (
      <DocumentTile
        {...tileProps}
        accessibilityLabel={t('claimForm.documents.retryUpload')}
        footer={<ErrorStrip icon="refresh" label={t('common.retry')} />}
        onPress={onRetry}
      />
    );
  }

  const percentage = Math.round(upload.fraction * 100);
  return (
    <DocumentTile
      {...tileProps}
      accessibilityLabel={t('claimForm.documents.uploadProgress', { percentage })}
      footer={<ProgressStrip percentage={percentage} />}
      onPress={onOpen}
    />
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.brandDark,
  },
  errorStrip: { paddingHorizontal: spacing.xs, backgroundColor: colors.error },
  errorLabel: { flexShrink: 1 },
  progressFill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.brand },
});
