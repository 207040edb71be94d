import { findCategory } from '@pilas/core/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLocale';
import { useReviewField } from '../../../hooks/useReviewForm';
import { defineStyles, radii } from '../../../theme';
import { CategoryArt } from '../../illustrations/CategoryArt';
import { AppText, Icon, Sheet, Touchable } from '../../ui';
import { CategoryList } from './CategoryList';

export function CategoryField() {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const { inputProps, error } = useReviewField('categoryId');
  const [isOpen, setIsOpen] = useState(false);
  const category = findCategory(inputProps.value);
  const label = t('contribute.fields.categoryId');
  const categoryName = category?.name[language] ?? t('contribute.review.chooseCategory');

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCategory(categoryId: string) {
    inputProps.onChangeText(categoryId);
    setIsOpen(false);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="secondary">
        {label}
      </AppText>
      <Touchable aria-label={`${label}: ${categoryName}`} onPress={openSheet} style={styles.frame}>
        {category && <CategoryArt name={category.illustration} size={28} />}
        <AppText color={category ? 'text' : 'textSecondary'} style={styles.name}>
          {categoryName}
        </AppText>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      {error && (
        <AppText role="alert" variant="secondary" color="danger">
          {error}
        </AppText>
      )}
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <CategoryList selectedId={inputProps.value} onSelect={selectCategory} />
      </Sheet>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flex: 1, fontSize: 16 },
}));
