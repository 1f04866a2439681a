export const MAX_PHOTOS_PER_BATCH = 60;
export const MAX_ITEMS_PER_BATCH = 20;
export const MAX_PHOTOS_PER_ITEM = 20;
