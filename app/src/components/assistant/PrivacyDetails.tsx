import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { AppText, Icon, ToggleRow } from '../ui';

const points = [
  { key: 'service', icon: 'sparkles' },
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'limits', icon: 'alert-circle-outline' },
] as const;

/** Where a message goes, and the separate consent for the health profile. */
export function PrivacyDetails() {
  const { t } = useTranslation();
  const { sharesProfileWithAssistant } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      {points.map(({ key, icon }) => (
        <View key={key} style={styles.point}>
          <Icon name={icon} color="primary" />
          <AppText style={styles.text}>{t(`assistant.notice.${key}`)}</AppText>
        </View>
      ))}
      <ToggleRow
        title={t('assistant.profile.title')}
        description={t('assistant.profile.explanation')}
        isOn={sharesProfileWithAssistant}
        onChange={(isOn) => updateSettings({ sharesProfileWithAssistant: isOn })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
