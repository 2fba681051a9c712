import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/components/Card';
import { DocumentGallery } from '~/components/documents/DocumentGallery';
import { toViewableDocuments } from '~/components/documents/ViewableDocument';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import type { Claim } from '~/store/api';
import { spacing } from '~/theme';

import { FieldChangeRow } from './FieldChangeRow';

const DOCUMENT_GROUPS = ['addedDocuments', 'removedDocuments'] as const;

export function ResubmissionCard({
  resubmission,
}: {
  resubmission: NonNullable<Claim['resubmission']>;
}): ReactNode {
  const { t } = useTranslation();
  const { returnComment, fieldChanges } = resubmission;
  const documentGroups = DOCUMENT_GROUPS.filter((group) => resubmission[group].length > 0);

  return (
    <Card style={styles.card}>
      <Notice
        tone="info"
        icon="refresh"
        title={t('review.resubmitted')}
        message={t('review.changes.returnComment', { comment: returnComment })}
      />
      {fieldChanges.length === 0 && documentGroups.length === 0 && (
        <Text variant="label">{t('review.changes.none')}</Text>
      )}
      {fieldChanges.map((change) => (
        <FieldChangeRow key={change.field} change={change} />
      ))}
      {documentGroups.length > 0 && (
        <View style={styles.documentGroups}>
          {documentGroups.map((group) => (
            <View key={group} style={styles.documentGroup}>
              <Text variant="caption" color="textMuted">
                {t(`review.changes.${group}`)}
              </Text>
              <DocumentGallery
                documents={toViewableDocuments(resubmission[group], { isCacheable: false })}
              />
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  documentGroups: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  documentGroup: { maxWidth: '100%', gap: spacing.xs },
});
