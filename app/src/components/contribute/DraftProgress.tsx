import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import { describeDraftStatus } from '../../i18n/describeDraft';
import { useRootNavigation } from '../../navigation/routes';
import type { Draft } from '../../storage/drafts';
import { Button, Screen, ScreenHeader, StateView, TextButton } from '../ui';
import { ProgressSteps } from './ProgressSteps';

const extractionSteps = ['upload', 'extraction', 'review'] as const;
const submissionSteps = ['review', 'upload', 'publication'] as const;

export function DraftProgress({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openForm } = useDraftActions(draft);
  const isExtracting = draft.stage === 'extracting';
  const isUploaded = draft.contributionId !== null;
  const steps = isExtracting ? extractionSteps : submissionSteps;

  const footer = (
    <>
      {isExtracting && (
        <Button variant="outline" label={t('contribute.actions.typeData')} onPress={openForm} />
      )}
      <TextButton
        label={t('contribute.actions.keepScanning')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Scanner' })}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t(`contribute.titles.${draft.mode}`)} />} footer={footer}>
      <StateView
        scene={isExtracting && isUploaded ? 'extracting' : 'uploading'}
        title={describeDraftStatus(t, draft)}
        message={t('contribute.progress.background')}
      >
        <ProgressSteps
          labels={steps.map((step) => t(`contribute.progress.${step}`))}
          activeIndex={steps.indexOf('upload') + Number(isUploaded)}
        />
      </StateView>
    </Screen>
  );
}
