import { useTranslation } from 'react-i18next';
import { AppText } from '../ui';
import { DefinitionList } from './DefinitionList';

const topics = ['seals', 'additives', 'products'] as const;

export function SourceList({ rulesVersion }: { rulesVersion: number }) {
  const { t } = useTranslation();
  return (
    <>
      <DefinitionList
        definitions={topics.map((topic) => ({
          term: t(`methodology.sources.${topic}Title`),
          description: t(`methodology.sources.${topic}`),
        }))}
      />
      <AppText variant="secondary">{t('methodology.sources.version', { version: rulesVersion })}</AppText>
      <AppText variant="secondary">{t('common.disclaimer')}</AppText>
    </>
  );
}
