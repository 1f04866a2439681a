import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import type { Upload } from '../../../src/domain/uploads';
import { useUploadQueue } from '../../../src/hooks/batches/useUploadQueue';
import type { ScreenProps } from '../../../src/navigation/routes';
import { PhotoPickerScreen } from '../../../src/screens/home/PhotoPickerScreen';
import { installFakeTimers, pressButton } from '../../support/interactions';
import { createBatch, createPhoto } from '../../support/items';
import { createPhotoServices, showUploads } from '../../support/photoServices';
import { renderScreen } from '../../support/renderScreen';
import { createPickedPhotos, createUpload } from '../../support/uploads';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
installFakeTimers();

const UPLOADED = createUpload('uploaded', { id: 'photo-1' });
const FAILED = createUpload('failed', { id: 'photo-2' });

function PickerWithQueue(props: ScreenProps<'PhotoPicker'>) {
  useUploadQueue();
  return <PhotoPickerScreen {...props} />;
}

async function renderPicker(uploads: Upload[] = []) {
  const testServices = await createPhotoServices();
  const { server, services } = testServices;
  server.setHandler('POST /batches', () => createBatch([], { status: 'uploading', ungroupedPhotos: [createPhoto()] }));
  server.setHandler('POST /batches/batch-1/group', () => createBatch([], { status: 'grouping' }));
  await renderScreen(PickerWithQueue, services, { batchId: 'batch-1' });
  await showUploads(uploads);
  return testServices;
}

test('shows the allowance before any photo is picked', async () => {
  await renderPicker();

  expect(await screen.findByText('3 of 3 free listings left')).toBeOnTheScreen();
});

test('explains denied photo access, and links to the system settings', async () => {
  const { device } = await renderPicker();
  device.photoPicker.requestAccess.mockResolvedValue(false);

  await pressButton('Choose from library');
  await pressButton('Open settings');

  expect(screen.getByText("Hemlist can't see your photos")).toBeOnTheScreen();
  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('hides the camera when its access is denied', async () => {
  const { device } = await renderPicker();
  device.photoPicker.requestAccess.mockResolvedValue(false);

  await pressButton('Take a photo');

  expect(screen.queryByText('Take a photo')).not.toBeOnTheScreen();
});

test('offers the camera again after the seller allows it in the system settings', async () => {
  const { device } = await renderPicker();
  device.photoPicker.requestAccess.mockResolvedValue(false);
  await pressButton('Take a photo');

  device.photoPicker.getAccess.mockResolvedValue('granted');
  act(() => focusManager.onFocus());

  expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
});

test('keeps 60 photos of a larger selection, and says so', async () => {
  onlineManager.setOnline(false);
  const { device } = await renderPicker([UPLOADED]);
  device.photoPicker.pickPhotos.mockResolvedValue(createPickedPhotos(61));
  device.photoFiles.resizePhoto.mockReturnValue(new Promise(() => undefined));

  await pressButton('Add photos');

  expect(await screen.findByText('60 of up to 60 photos')).toBeOnTheScreen();
  expect(screen.getByText(/the last 2 photos were left out/)).toBeOnTheScreen();
});

test('takes photos offline, but does not group them', async () => {
  onlineManager.setOnline(false);
  const { device } = await renderPicker();
  device.photoPicker.pickPhotos.mockResolvedValue(createPickedPhotos(1));

  await pressButton('Take a photo');

  expect(await screen.findByLabelText('Photo 1: Waiting')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate grouping' })).toBeDisabled();
});

test('keeps the screen on while a photo uploads', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await renderPicker([createUpload('uploading')]);

  expect(useKeepAwake).toHaveBeenCalled();
});

test('gives the reason for a refused photo, and lets the rest go on', async () => {
  await renderPicker([UPLOADED, createUpload('refused')]);
  expect(screen.getByText("This file isn't a photo that Hemlist can open.")).toBeOnTheScreen();

  await pressButton('Generate grouping');

  expect(await screen.findByText('Opened Grouping')).toBeOnTheScreen();
});

test('Retry sends the failed photos again', async () => {
  const { server } = await renderPicker([UPLOADED, FAILED]);
  server.setHandler('PUT /photos/photo-2', () => createPhoto({ id: 'photo-2' }));

  await pressButton('Retry');

  expect(await screen.findByText('2 of 2 photos uploaded')).toBeOnTheScreen();
});

test('goes on without the failed photos when the seller asks', async () => {
  await renderPicker([UPLOADED, FAILED]);

  await pressButton('Continue without these');

  expect(await screen.findByText('Opened Grouping')).toBeOnTheScreen();
});

test('deletes a removed photo from the server', async () => {
  const { server } = await renderPicker([UPLOADED]);

  await pressButton('Remove photo 1');

  await waitFor(() => expect(server.getRequestBodies('DELETE /photos/photo-1')).toHaveLength(1));
});
