import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme';

import type { DocumentPage } from './listDocumentPages';

interface ViewerHeaderProps {
  page: DocumentPage;
  documentCount: number;
  onClose: () => void;
}

export function ViewerHeader({ page, documentCount, onClose }: ViewerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { document, documentIndex, pageNumber, pageCount } = page;
  const title = t(`documents.kind.${document.kind}`);
  const position =
    documentCount > 1 &&
    t('documents.position', { position: documentIndex + 1, total: documentCount });
  const pageLabel = pageCount > 1 && t('documents.page', { pageNumber, pageCount });
  useAnnouncement([title, position, pageLabel].filter(Boolean).join(', '));

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t('common.close')} color="onBrand" onPress={onClose} />
      <View style={styles.title}>
        <Text role="heading" variant="bodyBold" color="onBrand">
          {title}
        </Text>
        {pageLabel && (
          <Text variant="caption" color="brandTintStrong">
            {pageLabel}
          </Text>
        )}
      </View>
      {position && (
        <Text variant="label" color="brandTintStrong">
          {position}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
