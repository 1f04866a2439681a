import * as ImagePicker from 'expo-image-picker';

import { parseCaptureTime } from '../../domain/captureTime';

export type PickerSource = 'library' | 'camera';

/** `undecided` means that the system would ask the seller. */
export type PhotoAccess = 'granted' | 'denied' | 'undecided';

export interface PickedPhoto {
  /** A temporary copy, which the system may delete. */
  uri: string;
  capturedAt: string | null;
}

export interface PhotoPicker {
  /** Shows no prompt. */
  getAccess(source: PickerSource): Promise<PhotoAccess>;
  /** Returns whether access is granted. */
  requestAccess(source: PickerSource): Promise<boolean>;
  /** Returns the photos in the order of selection, and none after a cancellation. Some pickers ignore `limit`. */
  pickPhotos(source: PickerSource, limit: number): Promise<PickedPhoto[]>;
  /** Returns, once, the photos of a pick during which Android destroyed the app. */
  recoverPhotos(): Promise<PickedPhoto[]>;
}

/** At full quality and in the current representation, both platforms copy each file without decoding it. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  exif: true,
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function launchPicker(source: PickerSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  return ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  });
}

function mapPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, capturedAt: parseCaptureTime(exif?.DateTimeOriginal) }));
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

  pickPhotos: (source, limit) => launchPicker(source, limit).then(mapPickedPhotos),

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? mapPickedPhotos(result) : [];
  },
};
