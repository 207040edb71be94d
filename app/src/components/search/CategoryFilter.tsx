import { categories, findCategory } from '@pilas/core/categories';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLocale';
import { Chip, ChipRow } from '../ui';

interface Props {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Offers the parent categories. Once one is selected, it offers that parent's leaves. */
export function CategoryFilter({ categoryId, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const parent = findCategory(findCategory(categoryId)?.parentId ?? categoryId);
  const parentId = parent?.id ?? null;
  const options = categories.filter((category) => category.parentId === parentId);

  return (
    // The key resets the scroll offset when the options change.
    <ChipRow key={parentId}>
      {parent ? (
        <Chip
          role="checkbox"
          icon="close"
          color="selected"
          label={parent.name[language]}
          isSelected
          onPress={() => onChange(null)}
        />
      ) : (
        <Chip role="radio" label={t('search.allCategories')} isSelected onPress={() => onChange(null)} />
      )}
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          color={id === categoryId ? 'selected' : 'text'}
          label={name[language]}
          isSelected={id === categoryId}
          onPress={() => onChange(id === categoryId ? parentId : id)}
        />
      ))}
    </ChipRow>
  );
}
