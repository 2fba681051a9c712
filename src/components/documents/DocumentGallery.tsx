import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme';

import { DocumentTile } from './DocumentTile';
import type { ViewableDocument } from './ViewableDocument';

export function DocumentGallery({ documents }: { documents: ViewableDocument[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.gallery}>
      {documents.map((document, index) => (
        <DocumentTile
          key={document.id}
          document={document}
          onPress={() => navigation.navigate('DocumentViewer', { documents, initialIndex: index })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
