import * as ImagePicker from 'expo-image-picker';

import { parseCaptureTime } from '../../domain/captureTime';

export type PhotoSource = 'library' | 'camera';

/** `undecided` means that the system would ask the seller. */
export type PhotoAccess = 'granted' | 'denied' | 'undecided';

export interface PickedPhoto {
  /** A temporary copy, which the system may delete. */
  uri: string;
  capturedAt: string | null;
}

export interface PhotoPicker {
  /** Shows no prompt. */
  getAccess(source: PhotoSource): Promise<PhotoAccess>;
  /** Returns whether access is granted. */
  requestAccess(source: PhotoSource): Promise<boolean>;
  /** Returns the photos in the order of selection, and none after a cancellation. Some pickers ignore `limit`. */
  pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[]>;
}

/** At full quality and in the current representation, both platforms copy each file without decoding it. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  exif: true,
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function launchPicker(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  return ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  });
}

export const photoPicker: PhotoPicker = {
  async getAccess(source) {
    const { granted, canAskAgain } = await (source === 'camera'
      ? ImagePicker.getCameraPermissionsAsync()
      : ImagePicker.getMediaLibraryPermissionsAsync());
    if (granted) return 'granted';
    // The status is of no use here: Android also reports an expired "Only this time" grant as denied.
    return canAskAgain ? 'undecided' : 'denied';
  },

  async requestAccess(source) {
    const { granted } = await (source === 'camera'
      ? ImagePicker.requestCameraPermissionsAsync()
      : ImagePicker.requestMediaLibraryPermissionsAsync());
    return granted;
  },

  async pickPhotos(source, limit) {
    const { assets } = await launchPicker(source, limit);
    return (assets ?? []).map(({ uri, exif }) => ({ uri, capturedAt: parseCaptureTime(exif?.DateTimeOriginal) }));
  },
};
