import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDrafts } from '../../hooks/useDrafts';
import { SectionLabel } from '../ui';
import { DraftCard } from './DraftCard';

export function PendingDrafts() {
  const { t } = useTranslation();
  const drafts = useDrafts()?.filter(({ stage }) => stage !== 'published');
  if (!drafts?.length) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('contribute.drafts.title')}</SectionLabel>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10 } });
