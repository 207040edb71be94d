import { isUrgentReferral } from '@pilas/core/assistant';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Reply } from '../../storage/chatMessages';
import { applyOpacity, defineStyles, radii, spacing, tintOpacity } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { EmergencyCallButton } from './EmergencyCallButton';

interface Props {
  reply: Reply;
  onReport: () => void;
}

const referralAppearances = {
  medical: { icon: 'medkit', color: 'highlight' },
  emergency: { icon: 'warning', color: 'danger' },
  selfHarm: { icon: 'heart', color: 'danger' },
} as const;

export function ReplyBubble({ reply: { text, kind }, onReport }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const referral = kind === 'general' || kind === 'personalized' ? null : kind;
  const isUrgent = isUrgentReferral(referral);

  return (
    <View style={styles.container}>
      <View style={[styles.bubble, isUrgent && styles.urgentBubble]}>
        {referral && (
          <View style={styles.title}>
            <Icon name={referralAppearances[referral].icon} color={referralAppearances[referral].color} />
            <AppText variant="label" color={referralAppearances[referral].color} style={styles.fill}>
              {t(`assistant.referralTitles.${referral}`)}
            </AppText>
          </View>
        )}
        {isUrgent && <EmergencyCallButton />}
        <AppText selectable>{text}</AppText>
      </View>
      <View style={styles.footer}>
        <AppText variant="secondary" maxFontSizeMultiplier={1.4} style={[styles.fill, styles.disclaimer]}>
          {referral ? t('assistant.referralDisclaimer') : t('assistant.disclaimer')}
        </AppText>
        <Touchable aria-label={t('assistant.report.action')} onPress={onReport} style={styles.reportButton}>
          <Icon name="flag-outline" size={18} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { marginRight: 16 },
  bubble: {
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: 14,
    borderRadius: radii.card,
    borderTopLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  urgentBubble: {
    borderColor: applyOpacity(colors.danger, 0.6),
    backgroundColor: applyOpacity(colors.danger, tintOpacity),
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 6, paddingTop: 4 },
  disclaimer: { fontSize: 12, lineHeight: 16 },
  reportButton: { alignItems: 'center', justifyContent: 'center' },
}));
