import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { FontScaleLimit } from '~/components/FontScaleLimit';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { colors, pressedStyle, radii, sizes, spacing } from '~/theme';

import { DocumentImage } from './DocumentImage';
import { isPdf, isUnsentPdf, type ViewableDocument } from './ViewableDocument';

export const DOCUMENT_TILE_SIZE = { width: 82, height: 100 };

interface DocumentTileProps {
  document: ViewableDocument;
  onPress: () => void;
  /** Describes `onPress` when it does not open the document. */
  accessibilityLabel?: string;
  /** Replaces the strip that names the document's kind. */
  footer?: ReactNode;
  onRemove?: () => void;
}

export function DocumentTile({
  document,
  onPress,
  accessibilityLabel,
  footer,
  onRemove,
}: DocumentTileProps): ReactNode {
  const { t } = useTranslation();
  const placeholder = (
    <View style={styles.placeholder}>
      <Icon
        name={isPdf(document) ? 'document-text-outline' : 'image-outline'}
        size={32}
        color="brand"
      />
    </View>
  );

  return (
    <View>
      <Pressable
        role="button"
        aria-label={accessibilityLabel ?? t(`documents.open.${document.kind}`)}
        onPress={onPress}
        style={({ pressed }) => [styles.tile, pressed && pressedStyle]}
      >
        {isUnsentPdf(document) ? (
          placeholder
        ) : (
          <DocumentImage document={document} renderError={() => placeholder} />
        )}
        <FontScaleLimit>
          {footer ?? (
            <View style={styles.strip}>
              <Text
                variant="captionStrong"
                color="onBrand"
                isCentred
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`documents.shortKind.${document.kind}`)}
              </Text>
            </View>
          )}
        </FontScaleLimit>
      </Pressable>
      {onRemove && (
        <Pressable
          role="button"
          aria-label={t(`documents.remove.${document.kind}`)}
          onPress={onRemove}
          style={({ pressed }) => [styles.removeTarget, pressed && pressedStyle]}
        >
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} color="onBrand" />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...DOCUMENT_TILE_SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.brandTint,
  },
  placeholder: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xl,
  },
  strip: { padding: spacing.xs, backgroundColor: colors.brandDark },
  removeTarget: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeCircle: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.brandDark },
});
