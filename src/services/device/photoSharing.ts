export interface PhotoSharing {}

export const photoSharing: PhotoSharing = {};
