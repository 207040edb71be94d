import { languages } from '@pilas/core/language';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { Settings } from '../../storage/settings';
import { Icon, ListRow, Sheet } from '../ui';

const languageOptions = ['system', ...languages] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const { language } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(option: Settings['language']) {
    updateSettings({ language: option });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        description={t(`settings.languages.${language}`)}
        accessory={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
        {languageOptions.map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === language}
            title={t(`settings.languages.${option}`)}
            color={option === language ? 'selected' : undefined}
            accessory={option === language ? <Icon name="checkmark-circle" color="selected" /> : null}
            onPress={() => selectLanguage(option)}
          />
        ))}
      </Sheet>
    </>
  );
}
