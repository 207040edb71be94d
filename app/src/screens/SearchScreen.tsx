import { useTranslation } from 'react-i18next';
import { ProductSearch } from '../components/search/ProductSearch';
import { Button, Screen, ScreenHeader, StateView } from '../components/ui';
import { useIsSubscriber } from '../hooks/useSubscription';
import { useRootNavigation } from '../navigation/routes';

export function SearchScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();

  return (
    <Screen header={<ScreenHeader isTab title={t('common.tabs.Search')} />} isScrollable={!isSubscriber}>
      {isSubscriber ? (
        <ProductSearch />
      ) : (
        <StateView scene="search" title={t('search.locked.title')} message={t('search.locked.message')}>
          <Button
            variant="highlight"
            icon="lock-open-outline"
            label={t('search.locked.action')}
            onPress={() => navigation.navigate('Paywall', { reason: 'search' })}
          />
        </StateView>
      )}
    </Screen>
  );
}
