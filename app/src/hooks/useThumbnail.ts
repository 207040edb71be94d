import { skipToken, useQuery } from '@tanstack/react-query';
import { findThumbnailDataUri } from '../storage/thumbnails';
import { historyQueryKey } from './queryClient';
import { useAppContext } from './useAppContext';

export type ThumbnailSource = 'snapshot' | 'server';

/** Returns the URI to display for `imageUrl`, or null. The `snapshot` source never sends a request. */
export function useThumbnailUri(imageUrl: string | null, source: ThumbnailSource): string | null {
  const { database, services } = useAppContext();
  const { data: dataUri } = useQuery({
    queryKey: [...historyQueryKey, 'thumbnail', imageUrl],
    queryFn: imageUrl && source === 'snapshot' ? () => findThumbnailDataUri(database, imageUrl) : skipToken,
  });
  if (imageUrl && source === 'server') return services.apiUrl + imageUrl;
  return dataUri ?? null;
}
