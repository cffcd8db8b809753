import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time to the minute, for labels such as "Today" and "4 min ago". */
export function useCurrentTimestamp(): string {
  const { appLifecycle, clock } = useServices();
  const [timestamp, setTimestamp] = useState(() => clock.getTimestamp());

  useEffect(() => {
    const refreshTimestamp = (): void => setTimestamp(clock.getTimestamp());
    const interval = setInterval(refreshTimestamp, REFRESH_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(refreshTimestamp);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return timestamp;
}
