import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDraftActions } from '../../hooks/useDraftActions';
import { describeDraftStatus, getDraftName } from '../../i18n/describeDraft';
import { useRootNavigation } from '../../navigation/routes';
import { canRetry, getBlockingFailure } from '../../services/draftStatus';
import type { Draft } from '../../storage/drafts';
import { defineStyles, radii } from '../../theme';
import { AppText, Icon, TextButton, Touchable } from '../ui';
import { DiscardDraftButton } from './DiscardDraftButton';
import { DraftPhoto } from './DraftPhoto';

export function DraftCard({ draft }: { draft: Draft }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { retryTask } = useDraftActions(draft);
  // Large text needs the thumbnail's width.
  const hasThumbnail = useWindowDimensions().fontScale < 1.5;
  const name = getDraftName(draft);
  const status = describeDraftStatus(t, draft);
  const failure = getBlockingFailure(draft);

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('contribute.drafts.resume', { name, status })}
          onPress={() => navigation.navigate('Contribute', { barcode: draft.barcode, mode: draft.mode })}
          style={[styles.row, styles.fill]}
        >
          {hasThumbnail && (
            <View style={styles.thumbnail}>
              <Icon name="camera-outline" color="textSecondary" />
              <DraftPhoto fileName={draft.photos.front} />
            </View>
          )}
          <View style={styles.fill}>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" color={failure ? 'warning' : 'selected'}>
              {status}
            </AppText>
          </View>
        </Touchable>
        <DiscardDraftButton draft={draft} />
      </View>
      {failure && canRetry(failure) && (
        <TextButton label={t('common.retry')} onPress={retryTask} style={styles.retryButton} />
      )}
    </View>
  );
}

const padding = 12;

const useStyles = defineStyles((colors) => ({
  card: {
    gap: padding,
    padding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.surfaceRaised,
  },
  retryButton: { marginBottom: -padding, borderTopWidth: 1, borderTopColor: colors.border },
}));
