import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { DocumentImage } from '~/components/documents/DocumentImage';
import { listDocumentPages } from '~/components/documents/listDocumentPages';
import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import { FontScaleLimit } from '~/components/FontScaleLimit';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { colors, pressedStyle, radii, spacing } from '~/theme';

/** Part of the first receipt, large enough to read. It opens the viewer. */
export function DocumentPreview({ documents }: { documents: ViewableDocument[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A returned claim may be left with supporting documents only.
  const initialIndex = Math.max(
    documents.findIndex(({ kind }) => kind === 'receipt'),
    0,
  );
  const document = documents[initialIndex];
  if (!document) return null;

  const pageCount = listDocumentPages(documents).length;
  const badgeLabel =
    documents.length > 1
      ? t('documents.position', { position: initialIndex + 1, total: documents.length })
      : t('documents.pageCount', { count: pageCount });

  return (
    <Pressable
      role="button"
      aria-label={t('review.detail.openDocuments')}
      onPress={() => navigation.navigate('DocumentViewer', { documents, initialIndex })}
      style={({ pressed }) => [styles.preview, pressed && pressedStyle]}
    >
      <DocumentImage
        key={document.id}
        document={document}
        pageNumber={1}
        renderError={() => (
          <Text variant="label" color="textSecondary">
            {t('documents.loadFailed')}
          </Text>
        )}
      />
      <FontScaleLimit>
        <View style={styles.badge}>
          <Icon name="expand" size={14} color="onBrand" />
          {pageCount > 1 && (
            <Text variant="captionStrong" color="onBrand">
              {badgeLabel}
            </Text>
          )}
        </View>
      </FontScaleLimit>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1.65,
    alignItems: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.neutralTint,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brandDark,
  },
});
