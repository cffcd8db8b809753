import { DEFAULT_JOB_ID } from '@/dev/record-builders';
import { SAMPLE_SIGNATURE_STROKES } from '@/dev/signature-strokes';
import { exportDeliverable } from '@/lib/deliverables/export-deliverable';
import { EMPTY_PROFILE } from '@/lib/storage/schemas/profile';

export function buildExportRequest(overrides = {}) {
  return {
    jobId: DEFAULT_JOB_ID,
    profile: EMPTY_PROFILE,
    signerName: 'Dana Reyes',
    strokes: SAMPLE_SIGNATURE_STROKES,
    ...overrides,
  };
}

/** Signs and exports the default job, and resolves to the deliverable and the bytes of its PDF. */
export async function exportSignedPdf(services, overrides = {}) {
  const deliverable = await exportDeliverable(services, buildExportRequest(overrides));
  return { deliverable, bytes: await services.files.readBytes(services.files.getUri(deliverable.pdfUri)) };
}
