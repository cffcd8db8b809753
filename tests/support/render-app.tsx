import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/services-context';
import { createFakeServices } from '@/dev/fake-services';
import { createFakeSettings } from '@/dev/fake-settings';
import { readJobRecord } from '@/lib/storage/job-storage';
import { PROFILE_KEY } from '@/lib/storage/keys';
import { EMPTY_PROFILE } from '@/lib/storage/schemas/profile';

import { seedJob } from './job-services';

/**
 * Launches the whole app at `url`, on fake timers, and resolves to its services. To restart the app, call
 * `screen.unmount()` and pass the same `services` again.
 */
export async function renderApp({
  url = '/',
  records = [],
  profile = undefined,
  settings = {},
  services = createFakeServices(createFakeSettings()),
} = {}) {
  for (const record of records) await seedJob(services, record);
  if (profile)
    await services.keyValueStorage.setItem(PROFILE_KEY, JSON.stringify({ ...EMPTY_PROFILE, ...profile }));
  Object.assign(services.settings, settings);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

/** Runs the timers that are due within `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this role and accessible name, and lets its immediate work finish. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** The record as it is stored, not as the screen shows it. */
export async function readStoredJob(services, jobId) {
  return (await readJobRecord(services, jobId)).value;
}
