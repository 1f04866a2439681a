import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { PixelSize } from '../../../src/domain/photoSizes';
import { photoFiles } from '../../../src/services/device/photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** In these tests, an image file holds its size as JSON. */
function writeImageFile({ width, height }: PixelSize) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.heic`);
  file.write(JSON.stringify({ width, height }));
  return file;
}

function createFakeContext(source: string | PixelSize) {
  let size = typeof source === 'string' ? (JSON.parse(new File(source).textSync()) as PixelSize) : source;
  const saveAsync = () => Promise.resolve({ uri: writeImageFile(size).uri });
  return {
    resize: (newSize: PixelSize) => (size = newSize),
    renderAsync: () => Promise.resolve({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  } as unknown as ImageManipulatorContext;
}

jest
  .mocked(ImageManipulator.manipulate)
  .mockImplementation((source) => createFakeContext(source as string | PixelSize));

async function storePhoto(accountId = 'account-1') {
  const key = { accountId, photoId: crypto.randomUUID() };
  await photoFiles.importPhoto(key, writeImageFile({ width: 3024, height: 4032 }).uri);
  await photoFiles.resizePhoto(key);
  return { key, thumbnailFile: new File(await photoFiles.getThumbnailUri(key)) };
}

test('the file to upload is the resized photo', async () => {
  const { key } = await storePhoto();

  const uploadFile = await photoFiles.getUploadFile(key);

  expect(JSON.parse(await uploadFile.text())).toEqual({ width: 1536, height: 2048 });
});

test('keeps only the two resized copies', async () => {
  const { thumbnailFile } = await storePhoto();

  const fileNames = thumbnailFile.parentDirectory.list().map(({ name }) => name);

  expect(fileNames.sort()).toEqual(['thumbnail.jpg', 'upload.jpg']);
});

test('a resize that is repeated after a restart succeeds', async () => {
  const { key } = await storePhoto();

  await expect(photoFiles.resizePhoto(key)).resolves.toBeUndefined();
});

test("deleting an account's files leaves those of another account", async () => {
  const photos = [await storePhoto('account-1'), await storePhoto('account-2')];

  await photoFiles.deleteAccountFiles('account-1');

  expect(photos.map(({ thumbnailFile }) => thumbnailFile.exists)).toEqual([false, true]);
});
