import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from './crash-screen';

/** A stack whose screens draw their own AppBar, each inside its own error boundary. */
export function AppStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />;
}
