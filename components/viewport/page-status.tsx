import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { LightThemeScope } from '@/components/ui/paper-theme';
import { LoadingIndicator, StateMessage } from '@/components/ui/state-message';
import { useColors } from '@/hooks/use-colors';

import type { PageImages } from './use-page-images';

/** Covers the viewport until the page has rendered. */
export function PageStatus({ status, retry }: Pick<PageImages, 'status' | 'retry'>): ReactElement | null {
  const colors = useColors();
  if (status === 'ready') return null;
  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <LightThemeScope>
          <LoadingIndicator label="Loading page…" />
        </LightThemeScope>
      </View>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <StateMessage
        icon="file-alert-outline"
        tone="error"
        title="This page can’t be shown"
        message="The page may be damaged, or the phone may be out of space."
      >
        <ActionButton label="Try again" onPress={retry} />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
