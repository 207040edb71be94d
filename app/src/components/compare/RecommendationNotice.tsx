import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../ui';
import type { RecommendationText } from './describeRecommendation';

const appearances = {
  winner: { icon: 'trophy', color: 'selected', title: 'winner' },
  alert: { icon: 'warning', color: 'danger', title: 'caution' },
  caution: { icon: 'alert-circle', color: 'warning', title: 'caution' },
  tie: { icon: 'scale', color: 'highlight', title: 'tie' },
  undecided: { icon: 'help-circle', color: 'textSecondary', title: 'undecided' },
} as const;

export function RecommendationNotice({ tone, sentence, notes }: RecommendationText) {
  const { t } = useTranslation();
  const { icon, color, title } = appearances[tone];
  return (
    <Notice icon={icon} color={color} title={t(`compare.recommendation.titles.${title}`)}>
      <AppText>{sentence}</AppText>
      {notes.map((note) => (
        <AppText key={note} variant="secondary">
          {note}
        </AppText>
      ))}
    </Notice>
  );
}
