import { countRemainingFreeScans } from '@pilas/core/subscription';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useIsSubscriber } from '../../hooks/useSubscription';
import { useRootNavigation } from '../../navigation/routes';
import { Chip, ScreenHeader } from '../ui';

export function ScannerHeader() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSubscriber = useIsSubscriber();
  const freeScanCount = countRemainingFreeScans(useSettings().freeScansUsed);

  return (
    <ScreenHeader isTab title={t('common.appName')}>
      {!isSubscriber && (
        <Chip
          color="highlight"
          label={
            freeScanCount > 0 ? t('scanner.freeScans', { count: freeScanCount }) : t('scanner.subscribe')
          }
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
    </ScreenHeader>
  );
}
