/** Pure functions on an item's unsent edits. */
import type { Item, Photo, Schemas } from '../../services/api/types';

export type ItemEdits = Schemas['PatchedItemEditRequest'];

const NO_PRICES = { priceQuick: null, priceFair: null, priceMax: null, priceChosen: null, priceBasis: null };
const PRICE_FIELDS = { quick: 'priceQuick', fair: 'priceFair', max: 'priceMax' } as const;

export function isItemReadOnly({ status }: Item): boolean {
  return status === 'pushing' || status === 'pushed';
}

export function getSuggestedPrice(item: Item, choice: Schemas['PriceChoice']): string | null {
  return item[PRICE_FIELDS[choice]];
}

export function mergeEdits(earlierEdits: ItemEdits, laterEdits: ItemEdits): ItemEdits {
  const removedPhotoIds = [...(earlierEdits.removedPhotoIds ?? []), ...(laterEdits.removedPhotoIds ?? [])];
  return { ...earlierEdits, ...laterEdits, ...(removedPhotoIds.length > 0 && { removedPhotoIds }) };
}

function applyPhotoEdits(item: Item, edits: ItemEdits): Photo[] {
  const { photoOrder = [], removedPhotoIds = [], studioDisabledPhotoIds } = edits;
  const isItemStudioEnabled = edits.isStudioEnabled ?? item.isStudioEnabled;

  const orderedPhotos = photoOrder.flatMap((photoId) => item.photos.filter(({ id }) => id === photoId));
  const otherPhotos = item.photos.filter(({ id }) => !photoOrder.includes(id));
  return [...orderedPhotos, ...otherPhotos]
    .filter(({ id }) => !removedPhotoIds.includes(id))
    .map((photo, index) => {
      const isStudioEnabled = studioDisabledPhotoIds
        ? !studioDisabledPhotoIds.includes(photo.id)
        : photo.isStudioEnabled;
      const isStudioShown = isItemStudioEnabled && isStudioEnabled && photo.studioStatus === 'ready';
      return { ...photo, isCover: index === 0, isStudioEnabled, isStudioShown };
    });
}

/** Returns the item as it will be once the server has `edits`, except for the text and prices that it then refreshes. */
export function applyEdits(item: Item, edits: ItemEdits | undefined): Item {
  if (!edits || isItemReadOnly(item)) return item;

  const { photoOrder, removedPhotoIds, studioDisabledPhotoIds, ...fields } = edits;
  const hasNewCurrency = fields.currency !== undefined && fields.currency !== item.currency;
  const editedItem = { ...item, ...(hasNewCurrency && NO_PRICES), ...fields, photos: applyPhotoEdits(item, edits) };
  if (!editedItem.priceChoice) return editedItem;
  return { ...editedItem, priceChosen: getSuggestedPrice(editedItem, editedItem.priceChoice) };
}

export function buildPhotoMoveEdits({ photos }: Item, photoId: string, targetIndex: number): ItemEdits {
  const photoOrder = photos.map(({ id }) => id).filter((id) => id !== photoId);
  photoOrder.splice(targetIndex, 0, photoId);
  return { photoOrder };
}

export function buildPhotoStudioEdits({ photos }: Item, photoId: string, isStudioEnabled: boolean): ItemEdits {
  const disabledPhotos = photos.filter((photo) => !(photo.id === photoId ? isStudioEnabled : photo.isStudioEnabled));
  return { studioDisabledPhotoIds: disabledPhotos.map(({ id }) => id) };
}
