import type { ReactElement } from 'react';

import { MAX_PHOTOS_PER_ITEM } from '../../../domain/batchLimits';
import { filterUsable } from '../../../domain/uploads';
import { useItemUploads } from '../../../hooks/batches/useItemUploads';
import { usePhotoPicker } from '../../../hooks/batches/usePhotoPicker';
import type { Item } from '../../../services/api/types';
import { PickerSourceButtons } from '../../batches/PickerSourceButtons';
import { Sheet, type SheetState } from '../../Sheet';

interface Props extends SheetState {
  item: Item;
  title: string;
}

/** Offers the library and the camera, and closes when the seller has picked photos. */
export function AddPhotosSheet({ item, ...sheetProps }: Props): ReactElement {
  const photoCount = item.photos.length + filterUsable(useItemUploads(item.id)).length;
  const limit = Math.max(0, MAX_PHOTOS_PER_ITEM - photoCount);
  const picker = usePhotoPicker({ target: { batchId: item.batchId, itemId: item.id }, limit }, sheetProps.onClose);

  return (
    <Sheet {...sheetProps}>
      <PickerSourceButtons picker={picker} layout="main" />
    </Sheet>
  );
}
