import { useEffect, useRef, useState } from 'react';

import { useJobRecord } from '@/context/job-context';
import { useStores } from '@/context/stores-context';
import { exportDeliverable } from '@/lib/deliverables/export-deliverable';
import { getExportStatus, type ExportStatus } from '@/lib/deliverables/export-status';
import type { SignOff } from '@/lib/deliverables/sign-off';
import { ignoreFailure } from '@/lib/errors/ignore-failure';
import type { ImageQuality } from '@/lib/report/report-size';
import type { Deliverable } from '@/lib/storage/schemas/deliverable';

interface ExportCallbacks {
  onDelivered: (deliverable: Deliverable) => void;
  /** Not called for a cancellation. */
  onFailed: (error: unknown) => void;
}

interface ExportControls {
  /** Undefined while no export runs. */
  status: ExportStatus | undefined;
  /** Does nothing while an export runs. Never rejects. */
  startExport: (signOff: SignOff, imageQuality: ImageQuality) => Promise<void>;
  cancelExport: () => void;
}

export function useExport({ onDelivered, onFailed }: ExportCallbacks): ExportControls {
  const jobId = useJobRecord().job.id;
  const { jobServices, profileStore } = useStores();
  const [status, setStatus] = useState<ExportStatus>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function handleSuccess(deliverable: Deliverable): Promise<void> {
    await ignoreFailure(
      profileStore.editProfile((profile) => ({ ...profile, exportCount: profile.exportCount + 1 })),
    );
    onDelivered(deliverable);
  }

  function handleFailure(error: unknown): void {
    if (!controllerRef.current?.signal.aborted) onFailed(error);
    controllerRef.current = undefined;
    setStatus(undefined);
  }

  async function startExport(signOff: SignOff, imageQuality: ImageQuality): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    await exportDeliverable(jobServices, {
      ...signOff,
      jobId,
      imageQuality,
      profile: profileStore.state.getState(),
      signal: controllerRef.current.signal,
      onProgress: (progress) => setStatus(getExportStatus(progress, imageQuality)),
    }).then(handleSuccess, handleFailure);
  }

  return { status, startExport, cancelExport: () => controllerRef.current?.abort() };
}
