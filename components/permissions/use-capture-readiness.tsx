import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { LOW_STORAGE_BYTES } from '@/constants/limits';
import { useServices } from '@/context/services-context';
import { useSheet } from '@/hooks/use-sheet';
import { ignoreFailure } from '@/lib/errors/ignore-failure';

import { LowSpaceSheet } from './low-space-sheet';
import { PermissionSheet, type CaptureSource, type PermissionAlternative } from './permission-sheet';

interface CaptureReadiness {
  /**
   * Resolves to whether the capture may start. It stays pending while a sheet is open: true follows a return
   * from Settings with the permission granted, or "Continue anyway" on low space.
   */
  checkReadiness: () => Promise<boolean>;
  /** Shows the explanation for a denial that the picker or recorder reported itself. */
  explainDenial: () => void;
  /** Render inside the Screen. */
  sheets: ReactElement;
}

type ResolveAnswer = (shouldContinue: boolean) => void;

/** The checks before a capture: permission, then free space. The system's photo picker needs no permission. */
export function useCaptureReadiness(
  source: CaptureSource,
  alternative?: PermissionAlternative,
): CaptureReadiness {
  const { appLifecycle, files, permissions } = useServices();
  const permissionSheet = useSheet<ResolveAnswer | undefined>();
  const spaceSheet = useSheet<{ freeBytes: number; resolve: ResolveAnswer }>();
  // One warning is enough for a run of photos.
  const hasAcceptedLowSpaceRef = useRef(false);

  async function checkPermission(): Promise<boolean> {
    if (source === 'library' || (await permissions.requestPermission(source))) return true;
    return new Promise((resolve) => permissionSheet.open(resolve));
  }

  async function checkFreeSpace(): Promise<boolean> {
    if (hasAcceptedLowSpaceRef.current) return true;
    const freeBytes = await files.getFreeBytes().catch(() => undefined);
    if (freeBytes === undefined || freeBytes >= LOW_STORAGE_BYTES) return true;
    return new Promise((resolve) => spaceSheet.open({ freeBytes, resolve }));
  }

  function closePermissionSheet(isGranted: boolean): void {
    permissionSheet.close();
    permissionSheet.subject?.(isGranted);
  }

  function closeSpaceSheet(shouldContinue: boolean): void {
    hasAcceptedLowSpaceRef.current = shouldContinue;
    spaceSheet.close();
    spaceSheet.subject?.resolve(shouldContinue);
  }

  const recheckPermission = useEffectEvent(async () => {
    // The library's permission cannot be read, so the next pick finds out.
    if (source === 'library') closePermissionSheet(false);
    else if (await permissions.isGranted(source)) closePermissionSheet(true);
  });

  useEffect(() => {
    if (!permissionSheet.isOpen) return;
    return appLifecycle.subscribe((state) => {
      if (state === 'foreground') void ignoreFailure(recheckPermission());
    });
  }, [appLifecycle, permissionSheet.isOpen]);

  return {
    checkReadiness: async () => (await checkPermission()) && checkFreeSpace(),
    explainDenial: () => permissionSheet.open(undefined),
    sheets: (
      <>
        <PermissionSheet
          isOpen={permissionSheet.isOpen}
          source={source}
          alternative={alternative}
          onClose={() => closePermissionSheet(false)}
        />
        <LowSpaceSheet
          isOpen={spaceSheet.isOpen}
          freeBytes={spaceSheet.subject?.freeBytes ?? 0}
          onAnswer={closeSpaceSheet}
        />
      </>
    ),
  };
}
