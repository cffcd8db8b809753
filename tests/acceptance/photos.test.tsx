import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fake-services';
import {
  buildJobRecord,
  buildMarkup,
  buildPhoto,
  buildWorkItem,
  DEFAULT_JOB_ID,
} from '@/dev/record-builders';
import { buildPickedPhoto } from '@/tests/support/photo-fixtures';
import { readCaptureField } from '@/tests/support/read-capture-field';
import { advanceTime, pressControl, renderApp, typeText } from '@/tests/support/render-app';

const JOB_URL = `/jobs/${DEFAULT_JOB_ID}`;
const rack = buildWorkItem({ name: 'Rack A' });
const lobby = buildWorkItem({ name: 'Lobby' });
const record = buildJobRecord({ job: { activeWorkItemId: rack.id }, workItems: [rack, lobby] });

/** Opens the job and taps Photo, with `photoCount` photos for the picker to return. */
async function openCamera({ photoCount = 1, settings = {} } = {}) {
  const services = await renderApp({ url: JOB_URL, records: [record], settings });
  services.photoPicker.queuedPhotos.push(...Array.from({ length: photoCount }, () => buildPickedPhoto()));
  await pressControl('Photo');
  return services;
}

async function emitLifecycleState(services, state) {
  act(() => services.appLifecycle.emitState(state));
  await advanceTime(0);
}

describe('the Photos screen', () => {
  test('acceptance check 5: two photos appear under the active work item in the Timeline', async () => {
    await openCamera({ photoCount: 2 });
    await pressControl('Take photo');
    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'Rack A' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'General' })).toBeNull();
    expect(screen.getAllByRole('button', { name: /^Photo, / })).toHaveLength(2);
  });

  test('the library is reachable after the camera is cancelled', async () => {
    const services = await openCamera({ photoCount: 0 });
    services.photoPicker.queuedPhotos.push(buildPickedPhoto(), buildPickedPhoto());

    await pressControl('Library');

    expect(screen.getByText('2 photos')).toBeOnTheScreen();
  });

  test('a double tap on Take photo opens the camera once', async () => {
    const services = await openCamera({ photoCount: 3 });
    const button = screen.getByRole('button', { name: 'Take photo' });

    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await advanceTime(0);

    expect(services.photoPicker.queuedPhotos).toHaveLength(1);
  });

  test('a shortcut is added to the typed caption, and saved after a pause', async () => {
    const services = await openCamera();

    await typeText('Caption (optional)', 'Panel B');
    await pressControl('After');
    await advanceTime(500);

    expect(await readCaptureField(services, 'caption')).toEqual(['Panel B, After']);
  });

  test('a caption typed just before the next photo stays with its own photo', async () => {
    const services = await openCamera({ photoCount: 2 });

    await typeText('Caption (optional)', 'Panel A');
    await pressControl('Take photo');

    expect(await readCaptureField(services, 'caption')).toEqual(['Panel A', undefined]);
  });

  test('a caption is saved at once when the app leaves the foreground', async () => {
    const services = await openCamera();

    await typeText('Caption (optional)', 'Panel A');
    await emitLifecycleState(services, 'background');

    expect(await readCaptureField(services, 'caption')).toEqual(['Panel A']);
  });

  test('choosing another work item files only the next photo there', async () => {
    const services = await openCamera({ photoCount: 2 });

    await pressControl('Filing to Rack A');
    await pressControl('Lobby');
    await pressControl('Take photo');

    expect(await readCaptureField(services, 'workItemId')).toEqual([rack.id, lobby.id]);
  });

  test('the photos just added can follow to the newly chosen work item', async () => {
    const services = await openCamera({ photoCount: 2 });
    await pressControl('Take photo');

    await pressControl('Filing to Rack A');
    await pressControl('Lobby');
    await pressControl(/Move to Lobby/);
    await pressControl('All 2 photos just added');

    expect(await readCaptureField(services, 'workItemId')).toEqual([lobby.id, lobby.id]);
  });

  test('an unreadable photo of a pick is named', async () => {
    const services = await openCamera({ photoCount: 0 });
    services.photoPicker.queuedPhotos.push(buildPickedPhoto(), { name: 'broken.jpg', contents: 'text' });

    await pressControl('Library');

    expect(screen.getByText('1 of 2 photos wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByText('broken.jpg')).toBeOnTheScreen();
  });

  test('a failed write shows an error and saves no record', async () => {
    const services = await openCamera({ settings: { storageWrites: 'fail' } });

    expect(screen.getByText(/That photo wasn’t saved/)).toBeOnTheScreen();
    expect(await readCaptureField(services, 'id')).toEqual([]);
  });

  test('field fault: the next launch files the photo of a camera that outlived the app', async () => {
    const services = createFakeServices();
    services.photoPicker.takePhoto = () => new Promise(() => {});
    await renderApp({ url: `${JOB_URL}/photos?source=camera`, records: [record], services });
    screen.unmount();
    services.photoPicker.pendingPhotos.push(buildPickedPhoto());

    await renderApp({ services });

    expect(await screen.findByText('1 photo saved to Rack A')).toBeOnTheScreen();
    expect(await readCaptureField(services, 'workItemId')).toEqual([rack.id]);
  });
});

describe('permissions and space', () => {
  test('a denied camera offers Settings', async () => {
    const services = await openCamera({ settings: { camera: 'denied' } });

    await pressControl('Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('the library works while the camera is denied', async () => {
    await openCamera({ settings: { camera: 'denied' } });

    await pressControl('Choose from library');

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  test('the camera opens on return from Settings with the permission granted', async () => {
    const services = await openCamera({ settings: { camera: 'denied' } });

    services.settings.camera = 'granted';
    await emitLifecycleState(services, 'foreground');

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  test('the explanation stays on return with the permission still denied', async () => {
    const services = await openCamera({ settings: { camera: 'denied' } });

    await emitLifecycleState(services, 'foreground');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('a denial that the library reports is explained', async () => {
    await renderApp({
      url: `${JOB_URL}/photos?source=library`,
      records: [record],
      settings: { photoLibrary: 'denied' },
    });

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  });

  test('low space warns before the camera opens', async () => {
    const services = await openCamera({ settings: { freeSpace: 'low' } });

    expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
    expect(services.photoPicker.queuedPhotos).toHaveLength(1);
  });

  test('an accepted warning is not repeated for the next photo', async () => {
    await openCamera({ photoCount: 2, settings: { freeSpace: 'low' } });

    await pressControl('Continue anyway');
    await pressControl('Take photo');

    expect(screen.getByText('2 photos')).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  const photos = ['First', 'Second'].map((caption) => buildPhoto({ caption }));

  async function openViewer(captures = photos) {
    const services = await renderApp({ url: JOB_URL, records: [{ ...record, captures }] });
    await pressControl(/First/);
    return services;
  }

  test('Mark up offers the markup that the photo already has', async () => {
    const source = { ...buildMarkup().source, uri: photos[0].localUri, name: 'Rack front' };
    await openViewer([...photos, buildMarkup({ source })]);

    await pressControl('Mark up');

    expect(screen.getByText('Already marked up')).toBeOnTheScreen();
  });

  test('Next photo shows the following photo and its number', async () => {
    await openViewer();

    await pressControl('Next photo');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('Caption changes the caption of the photo in view', async () => {
    const services = await openViewer();

    await pressControl('Caption');
    fireEvent.changeText(screen.getByDisplayValue('First'), 'Panel B');
    await pressControl('Save');

    expect(await readCaptureField(services, 'caption')).toEqual(['Panel B', 'Second']);
  });

  test('Move files the photo in view to the chosen work item', async () => {
    const services = await openViewer();

    await pressControl('Move');
    await pressControl('Lobby');

    expect(await readCaptureField(services, 'workItemId')).toEqual([lobby.id, undefined]);
  });

  test('deleting a photo shows the next one', async () => {
    await openViewer();

    await pressControl('Delete');
    await pressControl('Delete photo');

    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('deleting the only photo returns to the job', async () => {
    await openViewer(photos.slice(0, 1));

    await pressControl('Delete');
    await pressControl('Delete photo');

    expect(screen).toHavePathname(JOB_URL);
  });
});
