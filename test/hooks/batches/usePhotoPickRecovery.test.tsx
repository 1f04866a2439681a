import { screen } from '@testing-library/react-native';

import type { UploadTarget } from '../../../src/domain/uploads';
import { usePhotoPickRecovery } from '../../../src/hooks/batches/usePhotoPickRecovery';
import { loadAccountStores } from '../../../src/store/accountStore';
import { recoverPhotoPick, runPhotoPick } from '../../../src/store/batches/photoPicks';
import { getUploads } from '../../../src/store/batches/uploadStore';
import { ACCOUNT } from '../../support/fakeServer';
import { createPhotoServices } from '../../support/photoServices';
import { renderScreen } from '../../support/renderScreen';
import { createPickedPhotos } from '../../support/uploads';

const NEW_BATCH = { batchId: 'batch-1', itemId: null };
const ITEM = { batchId: 'batch-1', itemId: 'item-1' };

function RecoveryScreen() {
  usePhotoPickRecovery();
  return null;
}

/** The app restarts while the camera is open, and the system then holds `photoCount` photos for it. */
async function interruptPick(target: UploadTarget, photoCount: number) {
  const { services, device } = await createPhotoServices();
  device.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));
  device.photoPicker.recoverPhotos.mockResolvedValue(createPickedPhotos(photoCount));
  void runPhotoPick(services, 'camera', { target, limit: 20 });
  await loadAccountStores(ACCOUNT.id);
  return services;
}

test('enqueues the photo for the target of the interrupted pick', async () => {
  const services = await interruptPick(ITEM, 1);

  await recoverPhotoPick(services);

  expect(getUploads()).toMatchObject([ITEM]);
});

test('recovers nothing from a cancelled pick', async () => {
  const services = await interruptPick(ITEM, 0);

  expect(await recoverPhotoPick(services)).toBeNull();
});

test.each([
  ['PhotoPicker', NEW_BATCH],
  ['ItemEditor', ITEM],
])('reopens %s', async (routeName, target) => {
  const services = await interruptPick(target, 1);

  await renderScreen(RecoveryScreen, services);

  expect(await screen.findByText(`Opened ${routeName}`)).toBeOnTheScreen();
});
