import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { NotesProvider } from '@/components/notes/notes-provider';
import { PendingPhotoRecovery } from '@/components/photos/pending-photo-recovery';
import { BillingProvider } from '@/context/billing-context';
import { SnackbarProvider } from '@/context/snackbar-context';
import { StoresProvider } from '@/context/stores-context';

import { AppStack } from './app-stack';
import { AppThemeProvider } from './app-theme-provider';
import { StorageGate } from './storage-gate';

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          <SnackbarProvider>
            <StoresProvider>
              <StorageGate>
                <BillingProvider>
                  <NotesProvider>
                    <AppStack />
                    <PendingPhotoRecovery />
                  </NotesProvider>
                </BillingProvider>
              </StorageGate>
            </StoresProvider>
          </SnackbarProvider>
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
