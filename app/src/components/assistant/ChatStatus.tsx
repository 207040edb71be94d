import { useTranslation } from 'react-i18next';
import { useRemainingCount } from '../../hooks/useAssistantQuota';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { StatusLine } from './StatusLine';

const lowRemainingCount = 5;

/** Says why the next question may not be answered. */
export function ChatStatus() {
  const { t } = useTranslation();
  const isSubscriber = useIsSubscriber();
  const count = useRemainingCount();

  if (!isSubscriber)
    return <StatusLine icon="lock-closed" color="highlight" text={t('assistant.subscriptionEnded')} />;
  if (count === null || count > lowRemainingCount) return null;
  const summary = count === 0 ? t('assistant.quota.limitReached') : t('assistant.quota.remaining', { count });
  return (
    <StatusLine
      icon={count === 0 ? 'moon' : 'hourglass-outline'}
      color={count === 0 ? 'warning' : 'textSecondary'}
      text={`${summary} ${t('assistant.quota.reset')}`}
    />
  );
}
