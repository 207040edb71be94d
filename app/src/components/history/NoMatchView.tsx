import { useTranslation } from 'react-i18next';
import type { HistoryCriteria } from '../../storage/historyList';
import { Button, StateView } from '../ui';

interface Props {
  criteria: HistoryCriteria;
  onReset: () => void;
}

export function NoMatchView({ criteria, onReset }: Props) {
  const { t } = useTranslation();
  const hasNoFavorites = criteria.filter === 'favorites' && criteria.searchText === '';
  const state = hasNoFavorites ? 'noFavorites' : 'noMatch';
  return (
    <StateView
      scene={hasNoFavorites ? 'favorites' : 'noResults'}
      title={t(`history.${state}.title`)}
      message={t(`history.${state}.message`)}
    >
      <Button variant="outline" label={t('history.noMatch.action')} onPress={onReset} />
    </StateView>
  );
}
