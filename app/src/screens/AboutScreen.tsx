import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../components/illustrations/BrandMark';
import { Section } from '../components/settings/Section';
import { AppText, Card, Icon, ListRow, Screen, ScreenHeader } from '../components/ui';
import { useOpenExternalPage } from '../hooks/useOpenExternalPage';
import { useSettings } from '../hooks/useSettings';

const credits = [
  { key: 'openFoodFacts', name: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
  { key: 'odbl', name: 'Open Database License', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
  { key: 'fredoka', name: 'Fredoka', url: 'https://github.com/hafontia/Fredoka-One' },
  { key: 'ionicons', name: 'Ionicons', url: 'https://ionic.io/ionicons' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { installId } = useSettings();
  const openExternalPage = useOpenExternalPage();

  return (
    <Screen header={<ScreenHeader title={t('legal.about.title')} />}>
      <View style={styles.identity}>
        <BrandMark size={88} />
        <AppText variant="display">{t('common.appName')}</AppText>
        <AppText color="textSecondary" isCentered>
          {t('common.tagline')}
        </AppText>
        <AppText variant="chip" color="textSecondary">
          {t('legal.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Section title={t('legal.about.creditsTitle')}>
        {credits.map(({ key, name, url }) => (
          <ListRow
            key={key}
            role="link"
            title={name}
            description={t(`legal.about.credits.${key}`)}
            accessory={<Icon name="open-outline" size={18} color="textSecondary" />}
            onPress={() => openExternalPage(url)}
          />
        ))}
      </Section>
      <Section title={t('legal.about.installId.title')} description={t('legal.about.installId.description')}>
        <Card>
          <AppText variant="number" selectable>
            {installId}
          </AppText>
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: 4, paddingVertical: 8 } });
