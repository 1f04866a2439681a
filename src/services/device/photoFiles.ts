import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getVariantSize, JPEG_QUALITY, type LocalVariant, type PixelSize } from '../../domain/photoSizes';

/** Files are addressed by ids, because iOS moves the document directory when the app is updated. */
export interface PhotoKey {
  accountId: string;
  photoId: string;
}

/** The picked photos that the phone keeps until the server has them. */
export interface PhotoFiles {
  /** Moves a picked file out of the cache, without decoding it. */
  importPhoto(key: PhotoKey, pickedUri: string): Promise<void>;
  /** Replaces the imported file with its variants: upright JPEGs without metadata. A repeated call does nothing. */
  resizePhoto(key: PhotoKey): Promise<void>;
  getUploadFile(key: PhotoKey): Promise<Blob>;
  getThumbnailUri(key: PhotoKey): Promise<string>;
  deletePhoto(key: PhotoKey): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
}

function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'photos', accountId);
}

function getPhotoDirectory({ accountId, photoId }: PhotoKey): Directory {
  return new Directory(getAccountDirectory(accountId), photoId);
}

/** `imported` can have any format, which both platforms' decoders recognise by content. */
function getFile(key: PhotoKey, name: LocalVariant | 'imported'): File {
  return new File(getPhotoDirectory(key), `${name}.jpg`);
}

function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
  return Promise.resolve();
}

function renderImage(source: string | ImageRef, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

/** Releases each bitmap at once: the garbage collector would let dozens accumulate. */
async function saveVariant(key: PhotoKey, sourceFile: File, variant: LocalVariant): Promise<void> {
  const source = await renderImage(sourceFile.uri);
  const resized = await renderImage(source, getVariantSize(source, variant)).finally(() => source.release());
  const saveOptions = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
  const { uri } = await resized.saveAsync(saveOptions).finally(() => resized.release());
  await new File(uri).move(getFile(key, variant), { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  async importPhoto(key, pickedUri) {
    getPhotoDirectory(key).create({ intermediates: true });
    await new File(pickedUri).move(getFile(key, 'imported'));
  },

  async resizePhoto(key) {
    const importedFile = getFile(key, 'imported');
    if (!importedFile.exists && getFile(key, 'upload').exists) return;

    await saveVariant(key, importedFile, 'upload');
    await saveVariant(key, getFile(key, 'upload'), 'thumbnail');
    importedFile.delete();
  },

  getUploadFile: (key) => Promise.resolve(getFile(key, 'upload')),
  getThumbnailUri: (key) => Promise.resolve(getFile(key, 'thumbnail').uri),
  deletePhoto: (key) => deleteDirectory(getPhotoDirectory(key)),
  deleteAccountFiles: (accountId) => deleteDirectory(getAccountDirectory(accountId)),
};
