import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fake-services';
import { createJpegBytes } from '@/dev/images.fake';
import { buildDocument, buildJobRecord, DEFAULT_JOB_ID } from '@/dev/record-builders';
import { pressControl, renderApp, typeText } from '@/tests/support/render-app';
import { readStoredProfile } from '@/tests/support/stored-profile';

const LOGO_FILE = { name: 'logo.jpg', contents: createJpegBytes({ width: 800, height: 400 }) };

async function openSettings(options = {}) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

describe('The report header', () => {
  test('the preview follows the typed name', async () => {
    await openSettings();

    await typeText('Technician name', 'Sam Ortiz');

    expect(screen.getByText(/Sam Ortiz/)).toBeOnTheScreen();
  });

  test('typed text is stored, trimmed, without a Save', async () => {
    const services = await openSettings();

    await typeText('Company', ' Brightline Low Voltage ');

    expect((await readStoredProfile(services)).company).toBe('Brightline Low Voltage');
  });

  test('clearing a field removes it', async () => {
    const services = await openSettings({ profile: { company: 'Brightline' } });

    await typeText('Company', ' ');

    expect((await readStoredProfile(services)).company).toBeUndefined();
  });

  test('text over 80 characters gets a message and is not stored', async () => {
    const services = await openSettings({ profile: { company: 'Brightline' } });

    await typeText('Company', 'x'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect((await readStoredProfile(services)).company).toBe('Brightline');
  });

  test('a failed write is shown, and the text stays in the field', async () => {
    await openSettings({ settings: { storageWrites: 'fail' } });

    await typeText('Technician name', 'Sam Ortiz');

    expect(screen.getByText('What you typed isn’t saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Technician name')).toHaveDisplayValue('Sam Ortiz');
  });

  test('a failed write can be tried again', async () => {
    const services = await openSettings({ settings: { storageWrites: 'fail' } });
    await typeText('Technician name', 'Sam Ortiz');
    services.settings.storageWrites = 'succeed';

    await pressControl(/What you typed isn’t saved/);

    expect((await readStoredProfile(services)).techName).toBe('Sam Ortiz');
  });

  test('leaving after a failed write asks first', async () => {
    await openSettings({ settings: { storageWrites: 'fail' } });
    await typeText('Technician name', 'Sam Ortiz');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('A missing technician name', () => {
  const signOptions = { url: `/jobs/${DEFAULT_JOB_ID}/sign`, records: [buildJobRecord()] };

  test('Sign & export fills it in', async () => {
    const services = await renderApp(signOptions);
    await pressControl('Add your name to the report');
    await typeText('Technician name', 'Sam Ortiz');

    await pressControl('Save');

    expect((await readStoredProfile(services)).techName).toBe('Sam Ortiz');
  });

  test('a failed write is shown, and the name stays in the sheet', async () => {
    await renderApp({ ...signOptions, settings: { storageWrites: 'fail' } });
    await pressControl('Add your name to the report');
    await typeText('Technician name', 'Sam Ortiz');

    await pressControl('Save');

    expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Technician name')).toHaveDisplayValue('Sam Ortiz');
  });
});

describe('The logo', () => {
  test.each([
    ['Choose from library', (services) => services.photoPicker.queuedPhotos],
    ['Choose a file', (services) => services.documentPicker.queuedFiles],
  ])('"%s" puts the logo in the preview', async (itemLabel, getQueue) => {
    getQueue(await openSettings()).push(LOGO_FILE);

    await pressControl('Logo, Add');
    await pressControl(itemLabel);

    expect(screen.getByLabelText('Your logo')).toBeOnTheScreen();
  });

  test('a file that is not an image gets a message', async () => {
    const { documentPicker } = await openSettings();
    documentPicker.queuedFiles.push({ name: 'logo.png', contents: 'not an image' });

    await pressControl('Logo, Add');
    await pressControl('Choose a file');

    expect(screen.getByText(/isn’t an image/)).toBeOnTheScreen();
  });

  test('a failed write is shown', async () => {
    const { photoPicker } = await openSettings({ settings: { storageWrites: 'fail' } });
    photoPicker.queuedPhotos.push(LOGO_FILE);

    await pressControl('Logo, Add');
    await pressControl('Choose from library');

    expect(screen.getByText(/That logo wasn’t saved/)).toBeOnTheScreen();
  });

  test('a denied photo library is explained', async () => {
    await openSettings({ settings: { photoLibrary: 'denied' } });

    await pressControl('Logo, Add');
    await pressControl('Choose from library');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('the logo is removed after a confirmation', async () => {
    const services = await openSettings({ profile: { logoUri: 'profile/logo.png' } });

    await pressControl('Logo, Change');
    await pressControl('Remove logo');
    await pressControl('Remove');

    expect((await readStoredProfile(services)).logoUri).toBeUndefined();
  });
});

describe('This phone', () => {
  test('the Plans row names the plan and opens Plans', async () => {
    await openSettings({ profile: { planId: 'pro_month' } });

    await pressControl('Plans, Pro monthly');

    expect(screen).toHavePathname('/plans');
  });

  test('app data is shown by kind', async () => {
    const services = createFakeServices();
    const document = buildDocument();
    await services.files.writeFile(services.files.getUri(document.localUri), new Uint8Array(2_500_000));

    await openSettings({ services, records: [buildJobRecord({ documents: [document] })] });

    expect(screen.getByText('Documents 2.5 MB')).toBeOnTheScreen();
  });

  test('a failed measurement can be tried again', async () => {
    const services = createFakeServices();
    jest.spyOn(services.files, 'getDirectorySize').mockRejectedValueOnce(new Error('injected failure'));
    await openSettings({ services });

    await pressControl('Measure again');

    expect(screen.getByText('0 KB')).toBeOnTheScreen();
  });

  test('Settings says that jobs live only on this phone', async () => {
    await openSettings();

    expect(screen.getByText('Jobs live only on this phone')).toBeOnTheScreen();
  });

  test('Settings shows the version', async () => {
    await openSettings();

    expect(screen.getByText('Demarc 1.0.0')).toBeOnTheScreen();
  });

  test.each([
    ['Privacy', 'Nothing is collected'],
    ['Terms', 'Payment and renewal'],
  ])('%s opens offline', async (rowLabel, expectedHeading) => {
    await openSettings({ settings: { network: 'offline' } });

    await pressControl(rowLabel);

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });
});
