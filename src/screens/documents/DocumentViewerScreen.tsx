import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type DocumentPage, listDocumentPages } from '~/components/documents/listDocumentPages';
import { isUnsentPdf } from '~/components/documents/ViewableDocument';
import { ViewerHeader } from '~/components/documents/ViewerHeader';
import { ViewerPage } from '~/components/documents/ViewerPage';
import { FontScaleLimit } from '~/components/FontScaleLimit';
import { IconButton } from '~/components/IconButton';
import { LightStatusBar } from '~/components/LightStatusBar';
import type { RootStackScreenProps } from '~/navigation/types';
import { colors, spacing } from '~/theme';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootStackScreenProps<'DocumentViewer'>): ReactNode {
  const { documents, initialIndex } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<DocumentPage>>(null);

  const pages = useMemo(() => listDocumentPages(documents), [documents]);
  const initialPageIndex = pages.findIndex(({ documentIndex }) => documentIndex === initialIndex);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [rotationsByKey, setRotationsByKey] = useState<Record<string, number>>({});

  const page = pages[pageIndex];
  if (!page) return null;

  function handleScroll(offsetX: number): void {
    const visibleIndex = Math.round(offsetX / width);
    if (visibleIndex === pageIndex || !pages[visibleIndex]) return;
    setPageIndex(visibleIndex);
    setIsZoomed(false);
  }

  function showPage(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
    handleScroll(index * width);
  }

  function rotatePage(key: string): void {
    setIsZoomed(false);
    setRotationsByKey((rotations) => ({ ...rotations, [key]: ((rotations[key] ?? 0) + 90) % 360 }));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LightStatusBar />
      <FontScaleLimit>
        <ViewerHeader page={page} documentCount={documents.length} onClose={navigation.goBack} />
      </FontScaleLimit>

      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
        data={pages}
        initialScrollIndex={initialPageIndex}
        // A full-size page is large in memory, so only the adjacent pages are kept.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        scrollEventThrottle={32}
        style={styles.pager}
        renderItem={({ item }) => (
          <ViewerPage
            document={item.document}
            pageNumber={item.pageNumber}
            viewport={{ width, height }}
            rotationDegrees={rotationsByKey[item.key] ?? 0}
            isZoomed={isZoomed && item === page}
            onZoomChange={setIsZoomed}
          />
        )}
      />

      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label={t('documents.previous')}
          color="onBrand"
          isDisabled={pageIndex === 0}
          onPress={() => showPage(pageIndex - 1)}
        />
        <IconButton
          icon="refresh"
          label={t('documents.rotate')}
          color="onBrand"
          isDisabled={isUnsentPdf(page.document)}
          onPress={() => rotatePage(page.key)}
        />
        <IconButton
          icon={isZoomed ? 'remove-circle-outline' : 'add-circle-outline'}
          label={t(isZoomed ? 'documents.zoomOut' : 'documents.zoomIn')}
          color="onBrand"
          isDisabled={isUnsentPdf(page.document)}
          onPress={() => setIsZoomed(!isZoomed)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('documents.next')}
          color="onBrand"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => showPage(pageIndex + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brandDark },
  pager: { flex: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-evenly', padding: spacing.sm },
});
