import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp, typeText } from '@/tests/support/render-app';

test('acceptance check 1: a fresh install opens on the empty Jobs list with no sign-in', async () => {
  await renderApp();

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in/i)).toBeNull();
});

test('saving the Job form opens the new job', async () => {
  await renderApp();

  await pressControl('Create a job');
  await typeText('Title', 'Dock cameras');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Dock cameras' })).toBeOnTheScreen();
});
