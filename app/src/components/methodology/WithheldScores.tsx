import { useTranslation } from 'react-i18next';
import { DefinitionList } from './DefinitionList';

const statuses = ['incomplete', 'provisional', 'notRated'] as const;

export function WithheldScores() {
  const { t } = useTranslation();
  return (
    <DefinitionList
      title={t('methodology.withheld.title')}
      definitions={statuses.map((status) => ({
        term: t(`common.scoreStatus.${status}`),
        description: t(`methodology.withheld.${status}`),
      }))}
    />
  );
}
