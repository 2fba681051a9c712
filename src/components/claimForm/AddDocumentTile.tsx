import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { DOCUMENT_TILE_SIZE } from '~/components/documents/DocumentTile';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { colors, pressedStyle, radii, spacing } from '~/theme';

interface AddDocumentTileProps {
  /** With no document yet, the tile fills the row and asks for the receipt. */
  isFirst: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

export function AddDocumentTile({ isFirst, isInvalid, onPress }: AddDocumentTileProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(isFirst ? 'claimForm.documents.addFirst' : 'claimForm.documents.sheetTitle')}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isFirst && styles.firstTile,
        isInvalid && styles.invalid,
        pressed && pressedStyle,
      ]}
    >
      <Icon name="camera-outline" size={26} color="brand" />
      <Text variant={isFirst ? 'bodyStrong' : 'label'} color="brand" isCentred>
        {t(isFirst ? 'claimForm.documents.addFirst' : 'claimForm.documents.add')}
      </Text>
      {isFirst && (
        <Text variant="caption" color="textSecondary" isCentred>
          {t('claimForm.documents.addFirstHint')}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: DOCUMENT_TILE_SIZE.width,
    minHeight: DOCUMENT_TILE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.notice,
    backgroundColor: colors.surface,
  },
  firstTile: { flex: 1, backgroundColor: colors.brandTint },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
});
