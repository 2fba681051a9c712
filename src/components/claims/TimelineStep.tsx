import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '~/components/IconCircle';
import { type DisplayStatus, STATUS_APPEARANCES } from '~/components/statusAppearances';
import { Text } from '~/components/Text';
import { colors, createCircleStyle, radii, spacing } from '~/theme';

export interface TimelineStepContent {
  /** `null` for a step that is still to come. */
  status: DisplayStatus | null;
  title: string;
  description: string;
  comment?: string | null;
}

const MARKER_SIZE = 28;

export function TimelineStep({
  status,
  title,
  description,
  comment,
  isLast,
}: TimelineStepContent & { isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="listitem"
      aria-label={status ? undefined : t('claims.timeline.upcomingLabel', { title, description })}
      style={styles.step}
    >
      <View style={styles.markerColumn}>
        {status ? (
          <IconCircle {...STATUS_APPEARANCES[status]} size={MARKER_SIZE} />
        ) : (
          <View style={styles.upcomingMarker} />
        )}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentSpacing]}>
        <Text variant="label" color={status ? 'text' : 'textMuted'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
        {comment ? (
          <View style={styles.comment}>
            <Text variant="small" color="textSecondary">
              {comment}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  upcomingMarker: {
    ...createCircleStyle(MARKER_SIZE, colors.surface),
    borderWidth: 2,
    borderColor: colors.border,
  },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  content: { flex: 1 },
  contentSpacing: { paddingBottom: spacing.lg },
  comment: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.neutralTint,
  },
});
