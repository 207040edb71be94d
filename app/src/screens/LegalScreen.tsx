import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SceneArt } from '../components/illustrations/SceneArt';
import { AppText, Card, Screen, ScreenHeader } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

const scenesByDocument = { privacy: 'privacy', terms: 'scan', disclaimer: 'disclaimer' } as const;

export function LegalScreen({ route: { params } }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${params.document}`, { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <View style={styles.summary}>
        <SceneArt name={scenesByDocument[params.document]} size={140} />
        <AppText variant="heading" isCentered>
          {summary}
        </AppText>
      </View>
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingBottom: 6 },
  section: { gap: 8 },
});
