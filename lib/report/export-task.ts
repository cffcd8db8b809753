import { waitForTick } from '@cantoo/pdf-lib';

export type ExportStage = 'checking' | 'reducing' | 'printing' | 'writing' | 'verifying';

export interface ExportProgress {
  stage: ExportStage;
  /** Images, in the stages that work through them. Both counts are 0 in the other stages. */
  completedCount: number;
  totalCount: number;
}

export interface ExportOptions {
  /** Aborting rejects the export with an ExportCancelledError. */
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

export class ExportCancelledError extends Error {
  constructor() {
    super('the export was cancelled through its signal');
    this.name = 'ExportCancelledError';
  }
}

/** What the steps of one export share. */
export interface ExportTask {
  /** A cancellation point. It also lets the UI run when the steps have held the JavaScript thread too long. */
  reportProgress(stage: ExportStage, completedCount?: number, totalCount?: number): Promise<void>;
  /** A cancellation point like `reportProgress`, for work without a count. */
  yieldToUi(): Promise<void>;
  /** Settles as `operation` does, or rejects as soon as the export is cancelled. */
  raceCancellation<Result>(operation: Promise<Result>): Promise<Result>;
}

const MAX_BLOCKING_DURATION_MS = 50;

export function createExportTask({ signal, onProgress }: ExportOptions): ExportTask {
  let lastYieldTimeMs = Date.now();

  async function yieldToUi(): Promise<void> {
    if (Date.now() - lastYieldTimeMs >= MAX_BLOCKING_DURATION_MS) {
      await waitForTick();
      lastYieldTimeMs = Date.now();
    }
    if (signal?.aborted) throw new ExportCancelledError();
  }

  return {
    yieldToUi,
    reportProgress(stage, completedCount = 0, totalCount = 0) {
      onProgress?.({ stage, completedCount, totalCount });
      return yieldToUi();
    },
    raceCancellation: (operation) =>
      new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new ExportCancelledError()));
        operation.then(resolve, reject);
      }),
  };
}
