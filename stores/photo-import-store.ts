import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobServices } from '@/lib/jobs/job-editor';
import {
  addPhotos,
  saveSelection,
  type AddPhotosResult,
  type PhotoBatch,
  type SaveOptions,
} from '@/lib/photos/add-photos';
import type { PhotoTarget } from '@/lib/photos/pending-photo-target';
import type { PhotoSelection } from '@/lib/photos/photo-selection';

/** One visit to the camera or the library, from opening the picker until its last photo is saved. */
interface PhotoImport {
  jobId: string;
  controller: AbortController;
  /** 0 until the picker returns. iOS can still be fetching the photos after its picker has closed. */
  unsavedCount: number;
}

export interface PhotoImportStore {
  state: StoreApi<{ imports: readonly PhotoImport[] }>;
  addPhotos(target: PhotoTarget, onProgress: SaveOptions['onProgress']): Promise<AddPhotosResult>;
  saveSelection(selection: PhotoSelection): Promise<PhotoBatch>;
  /** Drops the job's unsaved library photos, and resolves once the photos already being written are saved. */
  cancelImports(jobId: string): Promise<void>;
}

/** Tracks the photos on their way into a job, which keep saving after their screen closes. */
export function createPhotoImportStore(services: JobServices): PhotoImportStore {
  const state = createStore<{ imports: readonly PhotoImport[] }>(() => ({ imports: [] }));
  const completions = new WeakMap<AbortController, Promise<unknown>>();

  function removeImports(isRemoved: (photoImport: PhotoImport) => boolean): void {
    state.setState(({ imports }) => ({ imports: imports.filter((photoImport) => !isRemoved(photoImport)) }));
  }

  function trackImport<Result>(
    jobId: string,
    runImport: (options: SaveOptions) => Promise<Result>,
    onProgress?: SaveOptions['onProgress'],
  ): Promise<Result> {
    const controller = new AbortController();
    state.setState(({ imports }) => ({ imports: [...imports, { jobId, controller, unsavedCount: 0 }] }));

    function handleProgress(batch: PhotoBatch): void {
      const unsavedCount = batch.totalCount - batch.savedIds.length - batch.failures.length;
      state.setState(({ imports }) => ({
        imports: imports.map((other) =>
          other.controller === controller ? { ...other, unsavedCount } : other,
        ),
      }));
      onProgress?.(batch);
    }

    const completion = runImport({ signal: controller.signal, onProgress: handleProgress }).finally(() =>
      removeImports((other) => other.controller === controller),
    );
    completions.set(controller, completion);
    return completion;
  }

  async function cancelImports(jobId: string): Promise<void> {
    const jobImports = state.getState().imports.filter((photoImport) => photoImport.jobId === jobId);
    for (const { controller } of jobImports) controller.abort();
    // A picker that has not returned is not awaited, because it may be waiting for a connection.
    const savingImports = jobImports.filter(({ unsavedCount }) => unsavedCount > 0);
    await Promise.allSettled(savingImports.map(({ controller }) => completions.get(controller)));
    removeImports(({ controller }) => controller.signal.aborted);
  }

  return {
    state,
    addPhotos: (target, onProgress) =>
      trackImport(target.jobId, (options) => addPhotos(services, target, options), onProgress),
    saveSelection: (selection) =>
      trackImport(selection.target.jobId, (options) => saveSelection(services, selection, options)),
    cancelImports,
  };
}
