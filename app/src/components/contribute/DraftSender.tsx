import { useDrafts } from '../../hooks/useDrafts';
import { DraftTaskRunner } from './DraftTaskRunner';

/** Sends the drafts from any screen. Each has its own runner, so a refused one does not block another. */
export function DraftSender() {
  return useDrafts()?.map((draft) => <DraftTaskRunner key={draft.id} draft={draft} />);
}
