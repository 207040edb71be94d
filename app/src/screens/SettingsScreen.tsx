import { useTranslation } from 'react-i18next';
import { DataSection } from '../components/settings/DataSection';
import { InformationSection } from '../components/settings/InformationSection';
import { PreferencesSection } from '../components/settings/PreferencesSection';
import { ProfileRow } from '../components/settings/ProfileRow';
import { Section } from '../components/settings/Section';
import { SubscriptionSection } from '../components/settings/SubscriptionSection';
import { Screen, ScreenHeader } from '../components/ui';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader isTab title={t('common.tabs.Settings')} />}>
      <SubscriptionSection />
      <Section title={t('settings.sections.health')}>
        <ProfileRow />
      </Section>
      <PreferencesSection />
      <DataSection />
      <InformationSection />
    </Screen>
  );
}
