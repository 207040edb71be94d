import { findCategory, leafCategories, parentCategories, type Category } from '@pilas/core/categories';
import { normalizeSearchText } from '@pilas/core/language';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLocale';
import { CategoryArt } from '../../illustrations/CategoryArt';
import { AppText, Icon, SearchField, SectionLabel, TextButton, Touchable } from '../../ui';

interface Props {
  selectedId: string;
  /** Receives an empty id for no category. */
  onSelect: (categoryId: string) => void;
}

/** Matches both languages, since the package is in Spanish whatever the app's language is. */
function searchCategories(query: string): Category[] {
  const words = normalizeSearchText(query).split(' ');
  return leafCategories.filter(({ name, parentId }) => {
    const names = [name, findCategory(parentId)?.name].flatMap((text) => Object.values(text ?? {}));
    const searchText = normalizeSearchText(names.join(' '));
    return words.every((word) => searchText.includes(word));
  });
}

export function CategoryList({ selectedId, onSelect }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = searchCategories(query);
  const groups = parentCategories
    .map((parent) => ({ parent, leaves: matches.filter(({ parentId }) => parentId === parent.id) }))
    .filter(({ leaves }) => leaves.length > 0);

  return (
    <>
      <SearchField
        placeholder={t('contribute.review.searchCategory')}
        value={query}
        onChangeText={setQuery}
      />
      {/* The minimum height keeps the search field still while the list shrinks. */}
      <View role="radiogroup" style={{ minHeight: height }}>
        {groups.map(({ parent, leaves }) => (
          <Fragment key={parent.id}>
            <View style={styles.groupLabel}>
              <SectionLabel>{parent.name[language]}</SectionLabel>
            </View>
            {leaves.map(({ id, name, illustration }) => (
              <Touchable
                key={id}
                role="radio"
                aria-checked={id === selectedId}
                onPress={() => onSelect(id)}
                style={styles.option}
              >
                <CategoryArt name={illustration} size={32} />
                <AppText color={id === selectedId ? 'selected' : 'text'} style={styles.name}>
                  {name[language]}
                </AppText>
                {id === selectedId && <Icon name="checkmark" color="selected" />}
              </Touchable>
            ))}
          </Fragment>
        ))}
        {groups.length === 0 && (
          <AppText color="textSecondary" isCentered style={styles.groupLabel}>
            {t('contribute.review.noCategories')}
          </AppText>
        )}
        <TextButton label={t('contribute.review.noCategory')} onPress={() => onSelect('')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  groupLabel: { paddingTop: 12, paddingBottom: 4 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  name: { flex: 1 },
});
