import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CrashScreen } from './crash-screen';

// By default iOS 26 goes back on a rightward swipe anywhere, which would take drags from sheets and rows.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A stack whose screens draw their own AppBar, each inside its own error boundary. */
export function AppStack(): ReactElement {
  return <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen} />;
}
