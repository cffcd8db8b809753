import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useStores } from '@/context/stores-context';

import { FailureScreen } from './failure-screen';

/** Keeps the splash screen up until the stored data is read, so that no screen sees an empty store. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { jobsStore, profileStore } = useStores();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status === 'ready') void hideAsync();
    if (status !== 'loading') return;
    Promise.all([jobsStore.loadIndex(), profileStore.loadProfile()]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, jobsStore, profileStore]);

  if (status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <FailureScreen
      title="Your jobs couldn’t be opened"
      message="Nothing has been deleted. Free up some space on this phone, then try again."
      actionLabel="Try again"
      onAction={() => setStatus('loading')}
    />
  );
}
