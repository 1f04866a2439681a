export interface PhotoPicker {}

export const photoPicker: PhotoPicker = {};
