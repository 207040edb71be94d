import type { Product } from '@pilas/core/api';
import { useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useProductSearch, type SearchCriteria } from '../../hooks/useProductSearch';
import { useRootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ProductRow } from '../summary';
import { useBottomInset } from '../ui';
import { LoadingRows } from './LoadingRows';
import { NextPageError } from './NextPageError';
import { NoResults } from './NoResults';
import { SearchError } from './SearchError';

interface Props extends SearchCriteria {
  onClearCategory: () => void;
}

export function SearchResults({ query, categoryId, onClearCategory }: Props) {
  const navigation = useRootNavigation();
  const bottomInset = useBottomInset();
  const search = useProductSearch({ query, categoryId });
  const listRef = useRef<FlatList<Product>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, categoryId]);

  function openProduct({ barcode }: Product) {
    Keyboard.dismiss();
    navigation.navigate('Product', { origin: 'scan', keys: [barcode] });
  }

  function loadNextPage() {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  function renderEmptyState() {
    if (search.isPending || search.isPlaceholderData || search.isFetching)
      return <LoadingRows rowCount={6} />;
    if (search.isError) return <SearchError error={search.error} onRetry={() => void search.refetch()} />;
    return <NoResults query={query} categoryId={categoryId} onClearCategory={onClearCategory} />;
  }

  function renderFooter() {
    if (search.isFetchNextPageError && !search.isFetching) return <NextPageError onRetry={loadNextPage} />;
    return search.hasNextPage ? <LoadingRows rowCount={1} /> : null;
  }

  return (
    <FlatList
      ref={listRef}
      testID="search-results"
      data={search.data}
      keyExtractor={({ barcode }) => barcode}
      renderItem={({ item: product }) => (
        <ProductRow
          product={product}
          detail={product.quantity}
          thumbnailSource="server"
          onPress={() => openProduct(product)}
          style={search.isPlaceholderData && styles.staleRow}
        />
      )}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      // A failed page waits for the retry button; otherwise each footer layout would request it again.
      onEndReached={search.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.gap }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.screen, paddingTop: 4 },
  staleRow: { opacity: 0.5 },
});
