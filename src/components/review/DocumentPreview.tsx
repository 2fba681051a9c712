import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { DocumentImage } from '~/components/documents/DocumentImage';
import type { ViewableDocument } from '~/components/documents/ViewableDocument';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { colors, pressedStyle, radii, spacing } from '~/theme';

/** The top of the first receipt, large enough to read. It opens the viewer. */
export function DocumentPreview({ documents }: { documents: ViewableDocument[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const initialIndex = documents.findIndex(({ kind }) => kind === 'receipt');
  const receipt = documents[initialIndex];
  if (!receipt) return null;

  return (
    <Pressable
      role="button"
      aria-label={t('review.detail.openDocuments')}
      onPress={() => navigation.navigate('DocumentViewer', { documents, initialIndex })}
      style={({ pressed }) => [styles.preview, pressed && pressedStyle]}
    >
      <DocumentImage
        key={receipt.id}
        document={receipt}
        pageNumber={1}
        contentPosition="top"
        renderError={() => (
          <Text variant="label" color="textSecondary">
            {t('documents.loadFailed')}
          </Text>
        )}
      />
      <View style={styles.badge}>
        <Icon name="expand" size={14} color="onBrand" />
        <Text variant="captionStrong" color="onBrand">
          {t('documents.position', { position: initialIndex + 1, total: documents.length })}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1.65,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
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
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brandDark,
  },
});
