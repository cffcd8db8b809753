import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/action-button';
import { StateMessage } from '@/components/ui/state-message';
import { useStores } from '@/context/stores-context';
import { useColors } from '@/hooks/use-colors';

/** Keeps the splash screen up until the stored data is read, so that no screen sees an empty store. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { jobsStore, profileStore } = useStores();
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      void hideAsync();
      return;
    }
    Promise.all([jobsStore.loadIndex(), profileStore.loadProfile()]).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, jobsStore, profileStore]);

  if (status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StateMessage
        icon="alert-circle-outline"
        tone="error"
        title="Your jobs couldn’t be opened"
        message="Nothing has been deleted. Free up some space on this phone, then try again."
      >
        <ActionButton label="Try again" onPress={() => setStatus('loading')} />
      </StateMessage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
