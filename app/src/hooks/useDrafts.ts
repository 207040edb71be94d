import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { listDrafts, type Draft } from '../storage/drafts';
import { useAppContext } from './useAppContext';

const draftsQueryKey = ['drafts'];

/** Returns undefined until the drafts have been read. */
export function useDrafts(): Draft[] | undefined {
  const { database } = useAppContext();
  return useQuery({ queryKey: draftsQueryKey, queryFn: () => listDrafts(database) }).data;
}

/** Returns undefined until the drafts have been read, and null when `barcode` has none. */
export function useDraft(barcode: string): Draft | null | undefined {
  const drafts = useDrafts();
  return drafts && (drafts.find((draft) => draft.barcode === barcode) ?? null);
}

export function useInvalidateDrafts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: draftsQueryKey });
}

export function usePhotoUri(fileName: string | undefined): string | undefined {
  const { photoFiles } = useAppContext().services;
  return useQuery({
    queryKey: ['draftPhoto', fileName],
    queryFn: fileName ? () => photoFiles.getPhotoUri(fileName) : skipToken,
  }).data;
}
