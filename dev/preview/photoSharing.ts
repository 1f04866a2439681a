import type { PhotoSharing } from '../../src/services/device/photoSharing';

export const previewPhotoSharing: PhotoSharing = {};
