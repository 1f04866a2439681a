import type { ReactElement } from 'react';

import { MAX_PHOTOS_PER_ITEM } from '../../../domain/batchLimits';
import { useItemUploads } from '../../../hooks/batches/useItemUploads';
import type { Item } from '../../../services/api/types';
import { PhotoSourceSheet } from '../../batches/PhotoSourceSheet';
import type { SheetState } from '../../Sheet';

interface Props extends SheetState {
  item: Item;
  title: string;
}

export function AddPhotosSheet({ item, ...sheetProps }: Props): ReactElement {
  const { uploads, addPhotos } = useItemUploads(item);
  const limit = MAX_PHOTOS_PER_ITEM - item.photos.length - uploads.length;
  return <PhotoSourceSheet limit={limit} onPick={addPhotos} {...sheetProps} />;
}
