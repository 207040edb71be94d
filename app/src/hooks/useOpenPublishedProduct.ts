import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRootNavigation } from '../navigation/routes';
import type { Draft } from '../storage/drafts';

/** Once `draft` is published, replaces the screens above the tabs with its product. */
export function useOpenPublishedProduct(draft: Draft | null | undefined): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const barcode = draft?.stage === 'published' ? draft.barcode : null;

  useEffect(() => {
    if (!barcode || !isFocused) return;
    navigation.popToTop();
    navigation.push('Product', { origin: 'contribution', barcode });
  }, [barcode, isFocused, navigation]);
}
