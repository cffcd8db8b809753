import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/context/services-context';
import type { Services } from '@/lib/services/services';

const routes = require.context('../../app');

/** The root of the component tree. */
function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

/** Called by index.ts with the device adapters, and by dev/index.tsx with fakes. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
