import type { Upload, UploadStatus } from '../../src/domain/uploads';
import type { PickedPhoto } from '../../src/services/device/photoPicker';

export function createUpload(status: UploadStatus, overrides: Partial<Upload> = {}): Upload {
  return {
    id: `${status}-photo`,
    batchId: 'batch-1',
    itemId: null,
    order: 0,
    capturedAt: null,
    addedAt: '2027-01-02T10:00:00Z',
    state: status === 'refused' ? { status, code: 'photoUnreadable' } : { status },
    ...overrides,
  };
}

export function createPickedPhotos(count: number): PickedPhoto[] {
  return Array.from({ length: count }, (_, index) => ({ uri: `file:///cache/${index}.jpg`, capturedAt: null }));
}
