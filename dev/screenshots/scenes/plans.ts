import type { FakeSettings } from '@/dev/fake-settings';
import { buildJobRecord } from '@/dev/record-builders';
import type { Scene } from '@/dev/screenshots/scene';
import { createTapSequence } from '@/dev/screenshots/scene-steps';

function buildOpenRecords(jobCount: number): Scene['records'] {
  return Array.from({ length: jobCount }, (_, index) => buildJobRecord({ job: { id: `job-${index}` } }));
}

const PLANS_AT_LIMIT = { path: '/plans', records: buildOpenRecords(3) };

/** Loads the prices, puts the store in `billing` mode, and taps `controlName`. */
function createActionScene(
  name: string,
  billing: FakeSettings['billing'],
  controlName: string,
  expectedText?: string,
): Scene {
  return {
    ...PLANS_AT_LIMIT,
    name,
    async prepare(preview) {
      await preview.waitForText('Buy Pro yearly');
      await preview.updateSettings({ billing });
      await preview.tapControl(controlName);
      if (expectedText !== undefined) await preview.waitForText(expectedText);
    },
  };
}

export const scenes: Scene[] = [
  { ...PLANS_AT_LIMIT, name: 'limit-reached' },
  { name: 'no-jobs', path: '/plans' },
  { name: 'plan-ended', path: '/plans', records: buildOpenRecords(12) },
  { ...PLANS_AT_LIMIT, name: 'loading', settings: { billing: 'never' } },
  { ...PLANS_AT_LIMIT, name: 'offline', settings: { network: 'offline' } },
  createActionScene('buying', 'never', 'Buy Pro yearly'),
  createActionScene('purchased', 'succeed', 'Buy Pro yearly', 'Purchase complete'),
  createActionScene('pending', 'pending', 'Buy Pro yearly', 'Purchase pending'),
  createActionScene('canceled', 'cancel', 'Buy Pro yearly', 'Purchase canceled'),
  createActionScene('failed', 'fail', 'Buy Pro yearly', 'The purchase didn’t go through'),
  createActionScene('on-hold', 'suspended', 'Buy Pro yearly', 'Your subscription is on hold'),
  createActionScene('nothing-to-restore', 'succeed', 'Restore purchases', 'Nothing to restore'),
  {
    name: 'restored',
    path: '/plans',
    profile: { planId: 'pro_year' },
    async prepare(preview) {
      await preview.tapControl('Restore purchases');
      await preview.waitForText('Purchases restored');
    },
  },
  {
    name: 'switching',
    path: '/plans',
    profile: { planId: 'pro_month' },
    prepare: createTapSequence(/^Pro yearly/),
  },
  {
    name: 'subscribed-offline',
    path: '/plans',
    profile: { planId: 'pro_year' },
    settings: { network: 'offline' },
  },
];
