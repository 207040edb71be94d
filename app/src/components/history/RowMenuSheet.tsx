import { useTranslation } from 'react-i18next';
import { useSetFavorite } from '../../hooks/useScanRecord';
import { useShareProduct } from '../../hooks/useShareProduct';
import { getProductName } from '../../i18n/describeProduct';
import type { HistoryEntry } from '../../storage/historyList';
import { ListRow, Sheet } from '../ui';

interface Props {
  entry: HistoryEntry;
  isOpen: boolean;
  onClose: () => void;
  onCompare: () => void;
  onDelete: () => void;
}

export function RowMenuSheet({ entry, isOpen, onClose, onCompare, onDelete }: Props) {
  const { t } = useTranslation();
  const setFavorite = useSetFavorite();
  const shareProduct = useShareProduct();
  const { barcode, isFavorite, product } = entry;

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} title={getProductName(t, entry)} onClose={onClose}>
      <ListRow
        icon={isFavorite ? 'heart-dislike-outline' : 'heart-outline'}
        title={t(isFavorite ? 'product.header.removeFavorite' : 'product.header.addFavorite')}
        accessory={null}
        onPress={() => closeAndRun(() => setFavorite({ barcode, isFavorite: !isFavorite }))}
      />
      {product && (
        <>
          <ListRow
            icon="git-compare-outline"
            title={t('history.actions.compare')}
            accessory={null}
            onPress={() => closeAndRun(onCompare)}
          />
          {/* iOS dismisses a share sheet together with the modal that presented it, so this one closes last. */}
          <ListRow
            icon="share-outline"
            title={t('product.header.share')}
            accessory={null}
            onPress={() => void shareProduct(product).then(onClose)}
          />
        </>
      )}
      <ListRow
        icon="trash-outline"
        color="danger"
        title={t('history.actions.delete')}
        accessory={null}
        onPress={() => closeAndRun(onDelete)}
      />
    </Sheet>
  );
}
