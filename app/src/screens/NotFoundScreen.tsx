import { classifyBarcode } from '@pilas/core/barcode';
import { useTranslation } from 'react-i18next';
import { BarcodeLabel } from '../components/contribute/BarcodeLabel';
import { Button, Notice, Screen, ScreenHeader, StateView, TextButton } from '../components/ui';
import { useDraft } from '../hooks/useDrafts';
import { useOpenPublishedProduct } from '../hooks/useOpenPublishedProduct';
import { describeDraftStatus } from '../i18n/describeDraft';
import type { ScreenProps } from '../navigation/routes';
import { getBlockingFailure } from '../services/draftStatus';

const scenesByKind = { product: 'notFound', storeInternal: 'storeCode', publication: 'noResults' } as const;

export function NotFoundScreen({ navigation, route }: ScreenProps<'NotFound'>) {
  const { barcode } = route.params;
  const { t } = useTranslation();
  const kind = classifyBarcode(barcode);
  const draft = useDraft(barcode);
  useOpenPublishedProduct(draft);

  const scanAnother = {
    label: t('contribute.notFound.scanAnother'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Scanner' }),
  };
  const footer =
    kind === 'product' ? (
      <>
        <Button
          icon={draft ? undefined : 'camera'}
          label={draft ? t('contribute.notFound.resume') : t('contribute.notFound.add')}
          onPress={() => navigation.navigate('Contribute', { barcode, mode: 'add' })}
        />
        <TextButton {...scanAnother} />
      </>
    ) : (
      <Button {...scanAnother} />
    );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <StateView
        scene={scenesByKind[kind]}
        title={t(`contribute.notFound.${kind}.title`)}
        message={draft ? undefined : t(`contribute.notFound.${kind}.message`)}
      >
        <BarcodeLabel barcode={barcode} />
        {draft && (
          <Notice
            icon="document-text-outline"
            color={getBlockingFailure(draft) ? 'warning' : 'selected'}
            title={describeDraftStatus(t, draft)}
          />
        )}
      </StateView>
    </Screen>
  );
}
