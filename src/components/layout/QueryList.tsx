import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useIsOffline} from '../../hooks/connectivity/useIsOffline';
import {useScrollBottomInset} from '../../hooks/layout/useBottomInset';
import type {PagedQuery} from '../../hooks/lists/usePagedQuery';
import {useRefreshControl} from '../../hooks/lists/useRefreshControl';
import {useTheme} from '../../theme/ThemeProvider';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {ErrorState} from '../feedback/ErrorState';

/** The result of usePagedQuery, or of a query for a plain array. */
type ListQuery<Item> = Pick<PagedQuery<Item>, 'data' | 'error' | 'refetch'> &
  Partial<PagedQuery<Item>>;

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: ListQuery<Item>;
  skeleton: ReactElement;
  emptyState: ReactElement | null;
  /** Shown after the items or their placeholder. */
  footer?: ReactNode;
}

function ItemGap() {
  return <View className="h-3" />;
}

function ListFooter<Item>({query}: {query: ListQuery<Item>}) {
  const {colors} = useTheme();
  const isOffline = useIsOffline();

  if (!query.data || isOffline) {
    return null;
  }
  if (query.error) {
    return (
      <View className="pt-3">
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      </View>
    );
  }
  return (
    query.hasNextPage && <ActivityIndicator aria-hidden color={colors.outline} className="pt-5" />
  );
}

/** A screen's main list, with its loading, empty and error states, paging and pull to refresh. */
export function QueryList<Item>({
  query,
  skeleton,
  emptyState,
  footer,
  ...listProps
}: QueryListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useScrollBottomInset();
  useScrollToTop(listRef);

  function renderPlaceholder() {
    if (query.data) {
      return emptyState;
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      refreshControl={refreshControl}
      onEndReached={query.loadNextPage}
      ItemSeparatorComponent={ItemGap}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <>
          <ListFooter query={query} />
          {footer}
        </>
      }
      contentContainerStyle={[styles.content, {paddingBottom}]}
      // A new first item must appear, instead of being inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, paddingHorizontal: 20}});
