import type { Capture } from '@/lib/storage/schemas/capture';
import type { JobDocument } from '@/lib/storage/schemas/document';

/** What the rows of the Timeline tab can do. A read-only timeline has none. */
export interface TimelineInteraction {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Selects the captures, or deselects them when all are selected. It starts selection mode. */
  toggleSelection: (captures: readonly Capture[]) => void;
  openCapture: (capture: Capture) => void;
  openCaptureMenu: (capture: Capture) => void;
  openDocument: (jobDocument: JobDocument) => void;
}
