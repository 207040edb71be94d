import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { themePreferences } from '../../theme';
import { SegmentedPicker, ToggleRow } from '../ui';
import { LanguageRow } from './LanguageRow';
import { Section } from './Section';

export function PreferencesSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.sections.preferences')}>
      <SegmentedPicker
        label={t('settings.theme')}
        options={themePreferences.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <ToggleRow
        icon="volume-medium-outline"
        title={t('settings.sound')}
        isOn={settings.soundOn}
        onChange={(soundOn) => updateSettings({ soundOn })}
      />
      <LanguageRow />
    </Section>
  );
}
