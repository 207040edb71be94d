import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import { useRootNavigation } from '../../navigation/routes';
import { canRetry, failureRemedies } from '../../services/draftStatus';
import type { Draft, DraftFailure } from '../../storage/drafts';
import type { SceneName } from '../illustrations/SceneArt';
import { Button, Screen, ScreenHeader, StateView } from '../ui';
import { DiscardDraftButton } from './DiscardDraftButton';

interface Props {
  draft: Draft;
  failure: DraftFailure;
}

const failureScenes: Partial<Record<DraftFailure, SceneName>> = {
  noConnection: 'offline',
  extractionTimeout: 'extracting',
  alreadySubmitted: 'labelPhotos',
  ownContributionPending: 'submitted',
  contributionLimitReached: 'submitted',
};

/** The product may be in the catalog after these failures. */
const conflictFailures: DraftFailure[] = ['alreadySubmitted', 'ownContributionPending'];

/** Typed data could not be submitted after these failures either. */
const failuresWithoutForm: DraftFailure[] = ['photoTooLarge', 'invalidPhoto', ...conflictFailures];

export function DraftFailureView({ draft, failure }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { retryTask, retakePhotos, openForm } = useDraftActions(draft);
  const remedy = failureRemedies[failure];

  const header = (
    <ScreenHeader title={t(`contribute.titles.${draft.mode}`)}>
      {remedy !== 'none' && <DiscardDraftButton draft={draft} onDiscard={navigation.goBack} />}
    </ScreenHeader>
  );
  const footer = (
    <>
      {canRetry(failure) && <Button icon="refresh" label={t('common.retry')} onPress={retryTask} />}
      {remedy === 'retake' && (
        <Button icon="camera" label={t('contribute.actions.retakePhotos')} onPress={retakePhotos} />
      )}
      {remedy === 'none' && <DiscardDraftButton hasLabel draft={draft} onDiscard={navigation.goBack} />}
      {remedy !== 'none' && !failuresWithoutForm.includes(failure) && (
        <Button
          variant="outline"
          label={draft.form ? t('contribute.actions.editData') : t('contribute.actions.typeData')}
          onPress={openForm}
        />
      )}
      {conflictFailures.includes(failure) && (
        <Button
          variant="outline"
          label={t('contribute.actions.findProduct')}
          onPress={() => {
            navigation.popToTop();
            navigation.push('Product', { origin: 'scan', keys: [draft.barcode] });
          }}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StateView
        scene={failureScenes[failure] ?? (remedy === 'retake' ? 'labelPhotos' : 'error')}
        title={t(`contribute.failures.${failure}.title`)}
        message={t(`contribute.failures.${failure}.message`)}
      />
    </Screen>
  );
}
