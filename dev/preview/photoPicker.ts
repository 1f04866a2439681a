import type { PhotoPicker } from '../../src/services/device/photoPicker';

export const previewPhotoPicker: PhotoPicker = {};
