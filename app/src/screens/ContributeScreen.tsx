import { DraftFailureView } from '../components/contribute/DraftFailureView';
import { DraftProgress } from '../components/contribute/DraftProgress';
import { PhotoCapture } from '../components/contribute/capture/PhotoCapture';
import { ReviewForm } from '../components/contribute/review/ReviewForm';
import { Screen, ScreenHeader } from '../components/ui';
import { useDraft } from '../hooks/useDrafts';
import { useOpenPublishedProduct } from '../hooks/useOpenPublishedProduct';
import type { ScreenProps } from '../navigation/routes';
import { ColorSchemeContext } from '../theme';

/** Shows the stage of the stored draft, so leaving the screen or the app at any point loses nothing. */
export function ContributeScreen({ route: { params } }: ScreenProps<'Contribute'>) {
  const draft = useDraft(params.barcode);
  useOpenPublishedProduct(draft);

  if (draft === undefined) return <Screen header={<ScreenHeader />}>{null}</Screen>;
  if (draft === null || draft.stage === 'photos') {
    return (
      <ColorSchemeContext value="dark">
        <PhotoCapture target={params} draft={draft} />
      </ColorSchemeContext>
    );
  }
  if (draft.stage === 'review' && draft.form) return <ReviewForm draft={draft} storedValues={draft.form} />;
  if (draft.failure) return <DraftFailureView draft={draft} failure={draft.failure} />;
  return <DraftProgress draft={draft} />;
}
