import { act } from '@testing-library/react-native';

import type { Upload } from '../../src/domain/uploads';
import { useUploadStore } from '../../src/store/batches/uploadStore';
import { createBatch } from './items';
import { createTestServices } from './testServices';

/** Returns test services on which photo access is granted, every file operation succeeds and a batch can be created. */
export async function createPhotoServices() {
  const testServices = await createTestServices();
  const { photoFiles, photoPicker } = testServices.device;
  photoPicker.getAccess.mockResolvedValue('undecided');
  photoPicker.requestAccess.mockResolvedValue(true);
  photoFiles.importPhoto.mockResolvedValue();
  photoFiles.resizePhoto.mockResolvedValue();
  photoFiles.getUploadFile.mockResolvedValue(new Blob(['photo']));
  photoFiles.getThumbnailUri.mockResolvedValue('file:///documents/thumbnail.jpg');
  testServices.server.setHandler('POST /batches', () => createBatch([], { status: 'uploading' }));
  return testServices;
}

/** Stores `uploads` after the screen has rendered, because the queue retries failed ones when it starts. */
export async function showUploads(uploads: Upload[]) {
  await act(() => Promise.resolve(useUploadStore.setState({ uploads })));
}
