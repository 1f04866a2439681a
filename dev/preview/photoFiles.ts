import type { PhotoFiles } from '../../src/services/device/photoFiles';

export const previewPhotoFiles: PhotoFiles = { deleteAccountFiles: () => Promise.resolve() };
