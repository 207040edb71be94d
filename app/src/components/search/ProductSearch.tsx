import { maxSearchQueryLength } from '@pilas/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useSearchInput } from '../../hooks/useSearchInput';
import { spacing } from '../../theme';
import { SearchField } from '../ui';
import { CategoryFilter } from './CategoryFilter';
import { CategoryGrid } from './CategoryGrid';
import { SearchResults } from './SearchResults';

export function ProductSearch() {
  const { t } = useTranslation();
  const { input, query, changeInput } = useSearchInput();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const hasCriteria = input.trim() !== '' || categoryId !== null;

  useAndroidBack(hasCriteria, () => {
    changeInput('');
    setCategoryId(null);
  });

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('search.placeholder')}
          maxLength={maxSearchQueryLength}
          value={input}
          onChangeText={changeInput}
        />
        {hasCriteria && <CategoryFilter categoryId={categoryId} onChange={setCategoryId} />}
      </View>
      {hasCriteria ? (
        <SearchResults query={query} categoryId={categoryId} onClearCategory={() => setCategoryId(null)} />
      ) : (
        <CategoryGrid onSelect={setCategoryId} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: 4 },
});
