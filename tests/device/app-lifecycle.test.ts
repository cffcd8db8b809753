import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceAppLifecycle } from '@/lib/device/app-lifecycle';

function listReportedStates(statuses: AppStateStatus[]): string[] {
  const reportedStates: string[] = [];
  createDeviceAppLifecycle().subscribe((state) => reportedStates.push(state));
  const emitStatus = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const status of statuses) emitStatus?.(status);
  return reportedStates;
}

test('leaving the app and returning are each reported once', () => {
  expect(listReportedStates(['inactive', 'background', 'inactive', 'active'])).toEqual([
    'background',
    'foreground',
  ]);
});

test('a system prompt on iOS is not reported', () => {
  expect(listReportedStates(['inactive', 'active'])).toEqual([]);
});
