import { useTranslation } from 'react-i18next';
import type { SearchCriteria } from '../../hooks/useProductSearch';
import { useRootNavigation } from '../../navigation/routes';
import { Button, StateView } from '../ui';

interface Props extends SearchCriteria {
  onClearCategory: () => void;
}

export function NoResults({ query, categoryId, onClearCategory }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const title = query === '' ? t('search.none.emptyCategory') : t('search.none.title', { query });

  if (query !== '' && categoryId !== null) {
    return (
      <StateView scene="noResults" title={title} message={t('search.none.otherCategories')}>
        <Button label={t('search.none.searchEverywhere')} onPress={onClearCategory} />
      </StateView>
    );
  }
  return (
    <StateView scene="noResults" title={title} message={t('search.none.scanToAdd')}>
      <Button
        icon="scan"
        label={t('search.none.scan')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' })}
      />
    </StateView>
  );
}
