import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/action-button';
import { StateMessage } from '@/components/ui/state-message';
import { useColors } from '@/hooks/use-colors';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** For a failure of the whole app. It needs no navigator and no store. */
export function FailureScreen({ title, message, actionLabel, onAction }: FailureScreenProps): ReactElement {
  const colors = useColors();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StateMessage icon="alert-circle-outline" tone="error" title={title} message={message}>
        <ActionButton label={actionLabel} onPress={onAction} />
      </StateMessage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
