import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedResource } from '~/hooks/resource';
import { scrollContentStyle, spacing } from '~/theme';

import { Button } from './Button';
import { createRefreshControl } from './createRefreshControl';
import { isShowingStaleData, ResourceBanner } from './ResourceBanner';
import { type FallbackOptions, ResourceFallback } from './ResourceFallback';

interface PagedListProps<Item> extends FallbackOptions {
  resource: PagedResource<Item>;
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item) => string;
  emptyState: ReactNode;
  /** Identifies the search and filters. The list starts from the top when it changes. */
  queryKey?: string;
  header?: ReactNode;
  itemGap?: number;
}

export function PagedList<Item>({
  resource,
  renderItem,
  keyExtractor,
  emptyState,
  queryKey,
  header,
  itemGap = spacing.md,
  ...fallbackOptions
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { data, error, hasNextPage, isLoadingNextPage, loadNextPage } = resource;
  const hasHeader = Boolean(header) || isShowingStaleData(resource);
  const listRef = useRef<FlatList<Item>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlatList
      ref={listRef}
      data={data}
      keyExtractor={keyExtractor}
      renderItem={(info) => <View style={{ paddingBottom: itemGap }}>{renderItem(info)}</View>}
      refreshControl={createRefreshControl(resource)}
      // After a failure only the footer's button loads a page, so that scrolling cannot loop on it.
      onEndReached={hasNextPage && error === null ? () => loadNextPage() : undefined}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollContentStyle, { paddingBottom: bottom + spacing.lg }]}
      ListHeaderComponent={
        <View style={hasHeader && styles.header}>
          <ResourceBanner resource={resource} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View>
          {data === undefined ? (
            <ResourceFallback resource={resource} {...fallbackOptions} />
          ) : (
            emptyState
          )}
        </View>
      }
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label={t('common.loadMore')}
            variant="link"
            isLoading={isLoadingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
