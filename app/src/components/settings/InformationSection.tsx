import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { ListRow } from '../ui';
import { Section } from './Section';

const legalRows = [
  { document: 'disclaimer', icon: 'medkit-outline' },
  { document: 'privacy', icon: 'shield-checkmark-outline' },
  { document: 'terms', icon: 'document-text-outline' },
] as const;

export function InformationSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Section title={t('settings.sections.information')}>
      <ListRow
        icon="calculator-outline"
        title={t('common.howWeCalculate')}
        onPress={() => navigation.navigate('Methodology')}
      />
      {legalRows.map(({ document, icon }) => (
        <ListRow
          key={document}
          icon={icon}
          title={t(`legal.${document}.title`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
      <ListRow
        icon="information-circle-outline"
        title={t('legal.about.title')}
        onPress={() => navigation.navigate('About')}
      />
    </Section>
  );
}
