import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { buildJobRecord } from '@/dev/record-builders';
import { advanceTime, pressControl, renderApp, typeText } from '@/tests/support/render-app';
import { readStoredProfile } from '@/tests/support/stored-profile';

const UNAVAILABLE_MESSAGE = 'Prices unavailable offline';

function buildJobs(count, status = 'in_progress') {
  return Array.from({ length: count }, (_, index) =>
    buildJobRecord({ job: { id: `${status}-${index}`, title: `Job ${index}`, status } }),
  );
}

describe('The free limit', () => {
  test('acceptance check 12: offline with three open jobs, New job shows that prices are unavailable', async () => {
    await renderApp({ records: buildJobs(3), settings: { network: 'offline' } });

    await pressControl('New job');

    expect(screen).toHavePathname('/plans');
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('Plans says why it opened', async () => {
    await renderApp({ records: buildJobs(3) });

    await pressControl('New job');

    expect(screen.getByText(/The free plan holds 3 open jobs/)).toBeOnTheScreen();
  });

  test('delivered jobs do not count', async () => {
    await renderApp({ records: [...buildJobs(2), ...buildJobs(2, 'delivered')] });

    await pressControl('New job');

    expect(screen).toHavePathname('/jobs/new');
  });

  test('a stored plan lifts the limit offline', async () => {
    await renderApp({
      records: buildJobs(3),
      profile: { planId: 'pro_year' },
      settings: { network: 'offline' },
    });

    await pressControl('New job');

    expect(screen).toHavePathname('/jobs/new');
  });

  test('a link to the Job form goes to Plans', async () => {
    await renderApp({ url: '/jobs/new', records: buildJobs(3) });

    expect(screen).toHavePathname('/plans');
  });

  test('saving the third job opens that job, not Plans', async () => {
    await renderApp({ url: '/jobs/new', records: buildJobs(2) });
    await typeText('Title', 'Dock cameras');

    await pressControl('Save');

    expect(screen.getByRole('tab', { name: /Timeline/ })).toBeOnTheScreen();
  });

  test('buying carries on to the Job form', async () => {
    await renderApp({ records: buildJobs(3) });
    await pressControl('New job');

    await pressControl('Buy Pro yearly');

    expect(screen).toHavePathname('/jobs/new');
  });

  test('the approval of a pending purchase carries on to the Job form', async () => {
    const { billing } = await renderApp({ records: buildJobs(3), settings: { billing: 'pending' } });
    await pressControl('New job');
    await pressControl('Buy Pro yearly');

    billing.setEntitlement('pro_year');
    billing.emitPurchasesChange();
    await advanceTime(0);

    expect(screen).toHavePathname('/jobs/new');
  });

  test('closing Plans returns to the Jobs list', async () => {
    await renderApp({ records: buildJobs(3) });
    await pressControl('New job');

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });
});

describe('Prices', () => {
  test('both plans show the store’s price', async () => {
    await renderApp({ url: '/plans' });

    expect(screen.getByRole('radio', { name: 'Pro yearly, $79.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Pro monthly, $9.99 a month' })).not.toBeChecked();
  });

  test('the renewal terms follow the chosen plan', async () => {
    await renderApp({ url: '/plans' });

    await pressControl(/Pro monthly/, 'radio');

    expect(screen.getByText(/Renews at \$9\.99 a month until canceled/)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('the %s link opens its page', async (name, expectedPathname) => {
    await renderApp({ url: '/plans' });

    await pressControl(name, 'link');

    expect(screen).toHavePathname(expectedPathname);
  });

  test('a slow store shows a spinner, then the prices', async () => {
    await renderApp({ url: '/plans', settings: { billing: 'slow' } });
    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Buy Pro yearly' })).toBeEnabled();
  });

  test('a store that never answers is unavailable after 8 seconds', async () => {
    await renderApp({ url: '/plans', settings: { billing: 'never' } });
    await advanceTime(7900);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();

    await advanceTime(100);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  test('a store that refuses disables Buy', async () => {
    await renderApp({ url: '/plans', settings: { billing: 'offline' } });

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('a screen reader is told once for each visit that prices are unavailable', async () => {
    await renderApp({ records: buildJobs(3), settings: { network: 'offline' } });
    await pressControl('New job');
    await pressControl('Close');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressControl('New job');

    expect(announce.mock.calls).toEqual([[UNAVAILABLE_MESSAGE]]);
  });

  test('Try again loads the prices once the phone is online', async () => {
    const { settings } = await renderApp({ url: '/plans', settings: { network: 'offline' } });
    settings.network = 'online';

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Buy Pro yearly' })).toBeEnabled();
  });
});

describe('Buying', () => {
  test('a purchase stores the chosen plan', async () => {
    const services = await renderApp({ url: '/plans' });
    await pressControl(/Pro monthly/, 'radio');

    await pressControl('Buy Pro monthly');

    expect(screen.getByText('Purchase complete')).toBeOnTheScreen();
    expect((await readStoredProfile(services)).planId).toBe('pro_month');
  });

  test('Buy stays busy for as long as the store takes', async () => {
    const { settings } = await renderApp({ url: '/plans' });
    settings.billing = 'never';

    await pressControl('Buy Pro yearly');
    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Buy Pro yearly' })).toBeBusy();
  });

  test('a double tap on Buy asks the store once', async () => {
    const { billing } = await renderApp({ url: '/plans' });
    const buyButton = screen.getByRole('button', { name: 'Buy Pro yearly' });

    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await advanceTime(0);

    expect(billing.purchaseRequestCount).toBe(1);
  });

  test.each([
    ['cancel', 'Purchase canceled'],
    ['pending', 'Purchase pending'],
    ['suspended', 'Your subscription is on hold'],
    ['fail', 'The purchase didn’t go through'],
  ])('the store mode %s says "%s" and stores no plan', async (mode, expectedTitle) => {
    const services = await renderApp({ url: '/plans', settings: { billing: mode } });

    await pressControl('Buy Pro yearly');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect((await readStoredProfile(services)).planId).toBeUndefined();
  });

  test('the pending notice goes once the purchase is approved', async () => {
    const { billing } = await renderApp({ url: '/plans', settings: { billing: 'pending' } });
    await pressControl('Buy Pro yearly');

    billing.setEntitlement('pro_year');
    billing.emitPurchasesChange();
    await advanceTime(0);

    expect(screen.queryByText('Purchase pending')).toBeNull();
  });

  test('a purchase that cannot be stored says so', async () => {
    await renderApp({ url: '/plans', settings: { storageWrites: 'fail' } });

    await pressControl('Buy Pro yearly');

    expect(screen.getByText('Your plan wasn’t saved on this phone')).toBeOnTheScreen();
  });
});

describe('With a plan', () => {
  test('the current plan is not offered again', async () => {
    await renderApp({ url: '/plans', profile: { planId: 'pro_month' } });

    expect(screen.getByText('You’re on Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy|Switch/ })).toBeNull();
  });

  test('Manage subscription opens the store’s page', async () => {
    const { billing } = await renderApp({ url: '/plans', profile: { planId: 'pro_month' } });

    await pressControl('Manage subscription');

    expect(billing.managementOpenCount).toBe(1);
  });

  test('switching stores the other plan', async () => {
    const services = await renderApp({ url: '/plans', profile: { planId: 'pro_month' } });
    await pressControl(/Pro yearly/, 'radio');

    await pressControl('Switch to Pro yearly');

    expect((await readStoredProfile(services)).planId).toBe('pro_year');
  });
});

describe('Restoring', () => {
  test('the account’s plan is restored', async () => {
    const services = await renderApp({ url: '/plans' });
    services.billing.setEntitlement('pro_month');

    await pressControl('Restore purchases');

    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
    expect((await readStoredProfile(services)).planId).toBe('pro_month');
  });

  test('an account without a plan has nothing to restore', async () => {
    await renderApp({ url: '/plans' });

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('an unreachable store is not reported as nothing to restore', async () => {
    await renderApp({ url: '/plans', settings: { network: 'offline' } });

    await pressControl('Restore purchases');

    expect(screen.getByText('Purchases weren’t restored')).toBeOnTheScreen();
  });
});
