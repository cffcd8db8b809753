import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Typography } from './typography';

/** The explanation under a sheet's title, spaced closer to the title than to the content below. */
export function SheetMessage({ children }: PropsWithChildren): ReactElement {
  return (
    <Typography color="onSurfaceVariant" style={styles.message}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  // Cancels the top padding of the sheet's content. A larger offset would be clipped by its scroll view.
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
